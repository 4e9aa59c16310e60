/** Answers to Home's cards, each confirmed in a quiet line. */
import type { DayKey, EmptyDayAnswer } from '@interval/records';
import { MINUTE, type PaceCard } from '@interval/rules';
import { useTranslation } from 'react-i18next';

import { showNotice } from '../store/ui';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import { useFormat } from './useSettings';

interface PacingActions {
  setGoal: Action<[minutes: number]>;
  stay: Action<[PaceCard]>;
  answerEmptyDays: Action<[days: readonly DayKey[], answer: EmptyDayAnswer]>;
  dismissEmptyDays: Action<[days: readonly DayKey[]]>;
}

export function usePacing(): PacingActions {
  const { pacing } = useServices();
  const { t } = useTranslation();
  const format = useFormat();
  const forget = useAction(pacing.forgetEmptyDays);
  return {
    setGoal: useAction(
      (minutes: number) => pacing.setGoal(minutes),
      (_, minutes) => showNotice({ text: t('goal.saved', { time: format.span(minutes * MINUTE) }) }),
    ),
    stay: useAction(pacing.stay, () => showNotice({ text: t('pace.stayed') })),
    answerEmptyDays: useAction(pacing.answerEmptyDays, (_, days, answer) =>
      showNotice({
        text: t(answer === 'didnt_smoke' ? 'comeback.notedSmokeFree' : 'comeback.notedUnlogged'),
        undo: () => forget(days),
      }),
    ),
    dismissEmptyDays: useAction(pacing.dismissEmptyDays),
  };
}
