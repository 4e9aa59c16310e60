/** The backup section's actions, and the question that one of them may leave open. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Question } from '../services/backup/backups';
import { showNotice } from '../store/ui';
import { problemText } from './useAction';
import { useServices } from './useServices';

export type { Question };

export type Step = 'signIn' | 'backUp' | 'restore' | 'signOut';

interface BackupActions {
  isSetUp: boolean;
  run: (step: Step) => void;
  /** The step under way. */
  busy: Step | null;
  problem: { step: Step; text: string } | null;
  question: Question | null;
  closeQuestion: () => void;
}

export function useBackup(): BackupActions {
  const { backups } = useServices();
  const { t } = useTranslation();
  const [busy, setBusy] = useState<Step | null>(null);
  const [problem, setProblem] = useState<BackupActions['problem']>(null);
  const [question, setQuestion] = useState<Question | null>(null);

  function run(step: Step): void {
    if (busy) return;
    // A browser's sign-in can stay unanswered for good, so it can always be tried again.
    if (step !== 'signIn' || Platform.OS !== 'web') setBusy(step);
    setProblem(null);
    backups[step]()
      .then(
        (asked) => {
          if (asked) setQuestion(asked);
          else if (step === 'backUp') showNotice({ text: t('backup.saved') });
        },
        (error: unknown) => setProblem({ step, text: problemText(error, t) }),
      )
      .finally(() => setBusy(null));
  }

  return { isSetUp: backups.isSetUp, run, busy, problem, question, closeQuestion: () => setQuestion(null) };
}
