/** Whether the end-of-delay alert will come, and taps on it. */
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertStatus } from '../services/reminders/alertKeeper';
import type { AlertResponse } from '../services/reminders/reminders';
import { showNotice } from '../store/ui';
import { type Action, problemText, useAction } from './useAction';
import { useShowDelayResult } from './useDelay';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

export type { AlertStatus };

export interface AlertState {
  status: AlertStatus | undefined;
  /** Null where nothing in the app can put it right. */
  mend: Action | null;
}

export function useAlertState(): AlertState {
  const { alerts } = useServices();
  const { data: status } = useScreenQuery(['alerts'], alerts.status);
  const mend = useAction(alerts.mend);
  return { status, mend: status === 'blocked' && !alerts.hasSettingsPage ? null : mend };
}

/** A button on the alert answers its own delay; a tap on its body only opens the question. */
export function useAlertResponses(openRescue: () => void): void {
  const { alerts, delays } = useServices();
  const { t } = useTranslation();
  const show = useShowDelayResult();

  const respond = useEffectEvent(async ({ id, answer }: AlertResponse): Promise<void> => {
    try {
      const result = answer
        ? await delays.answer(id, answer)
        : { session: await delays.newest(), receipt: null };
      if (result.session?.id !== id) return;
      show(result);
    } catch (error) {
      showNotice({ text: problemText(error, t), isError: true });
    }
    openRescue();
  });

  useEffect(() => alerts.onResponse((response) => respond(response)), [alerts]);
}
