/** What a delay says without being looked at: its start, an extension and its end. */
import { delayEnd } from '@interval/rules';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { endHaptic } from './haptics';
import { announce } from './screenReader';
import { useDelay } from './useDelay';
import { useFormat } from './useSettings';

/** Mounted once for the whole app, because the system's alert stays silent while any screen is in front. */
export function useDelayCues(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const delay = useDelay();
  const previous = useRef(delay);

  useEffect(() => {
    const before = previous.current;
    previous.current = delay;
    if (!delay) return;
    const end = delayEnd(delay.session);
    const time = format.clock(end);
    if (delay.session.id !== before?.session.id) {
      if (delay.phase === 'counting') announce(t('rescue.saidStart', { time }));
    } else if (delay.phase === 'counting' && end !== delayEnd(before.session)) {
      announce(t('rescue.saidAdded', { time }));
    } else if (delay.phase === 'asking' && before.phase === 'counting') {
      endHaptic();
      announce(t('rescue.saidEnd'));
    }
  });
}
