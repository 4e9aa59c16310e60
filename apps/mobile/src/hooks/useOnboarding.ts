/** Moves through onboarding. Each step is stored as it is left, so a kill resumes at the next one. */
import type { Settings } from '@interval/records';

import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

export type AlertChoice = 'ask' | 'leave' | 'switchOff';

interface OnboardingActions {
  acceptNotice: Action;
  saveNumbers: Action<[Pick<Settings, 'baselinePerDay' | 'intervalGoalMin'>]>;
  chooseAlerts: Action<[AlertChoice]>;
  chooseConsent: Action<[accepted: boolean]>;
}

export function useOnboarding(): OnboardingActions {
  const { changeSettings, alerts, ads, now } = useServices();
  const finish = (): Promise<void> => changeSettings({ onboardedAt: now() });
  return {
    acceptNotice: useAction(() => changeSettings({ disclaimerAccepted: true, onboardingStep: 'numbers' })),
    saveNumbers: useAction((numbers) => changeSettings({ ...numbers, onboardingStep: 'alerts' })),
    chooseAlerts: useAction(async (choice) => {
      // A prompt that cannot be shown must not end onboarding here: Rescue offers it again.
      if (choice === 'ask') await alerts.ask().catch(() => undefined);
      if (choice === 'switchOff') await changeSettings({ notificationsOn: false });
      await ((
        await ads.requestConsent()
      ).resolved
        ? finish()
        : changeSettings({ onboardingStep: 'consent' }));
    }),
    chooseConsent: useAction((accepted) => ads.recordChoice(accepted).then(finish)),
  };
}
