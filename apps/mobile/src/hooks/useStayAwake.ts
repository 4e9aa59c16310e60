/** Keeps the screen on while `wanted`. A device that refuses just dims as usual. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'delay';

export function useStayAwake(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const activated = activateKeepAwakeAsync(TAG).catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, [wanted]);
}
