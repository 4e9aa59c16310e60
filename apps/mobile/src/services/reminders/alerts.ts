/** What the screens can ask and change about the end-of-delay alert. */
import type { Settings } from '@interval/records';

import type { AlertKeeper, AlertStatus } from './alertKeeper';
import type { AlertText, Reminders } from './reminders';

export interface Alerts {
  status: () => Promise<AlertStatus>;
  /** False where a blocked alert can only be allowed outside the app's reach, as in a browser. */
  hasSettingsPage: boolean;
  /** Switches alerts on, and shows the system's prompt if it has not been answered. */
  ask: () => Promise<void>;
  /** Does the next thing that would get the alert on time: the switch, the prompt or a settings page. */
  mend: () => Promise<void>;
  onResponse: Reminders['onResponse'];
}

interface AlertsParts {
  reminders: Reminders;
  keeper: AlertKeeper;
  text: () => AlertText;
  changeSettings: (change: Partial<Settings>) => Promise<void>;
}

export function createAlerts({ reminders, keeper, text, changeSettings }: AlertsParts): Alerts {
  async function ask(): Promise<void> {
    if ((await reminders.access()) === 'askable') await reminders.requestAccess(text());
    keeper.distrust();
    await changeSettings({ notificationsOn: true });
  }

  return {
    status: keeper.status,
    hasSettingsPage: reminders.openSettings !== null,
    onResponse: reminders.onResponse,
    ask,
    async mend() {
      const [status, access] = await Promise.all([keeper.status(), reminders.access()]);
      await ask();
      if (access === 'blocked') await reminders.openSettings?.(access);
      else if (status === 'inexact') await reminders.openSettings?.(status);
    },
  };
}
