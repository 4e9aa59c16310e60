/** The ad consent, kept current. */
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useConsentResolved(): boolean {
  const { ads, onChange } = useServices();
  return useSyncExternalStore(onChange, () => ads.getConsentState().resolved);
}
