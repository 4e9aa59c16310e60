/** "I made it" and "I smoked", with equal weight, and "Add time". */
import type { DelayMinutes } from '@interval/records';
import type { RescueAnswer } from '@interval/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common/Button';
import { DelayChoices } from './DelayChoices';

interface DelayAnswersProps {
  onAnswer: (answer: RescueAnswer) => void;
  onAddTime: (minutes: DelayMinutes) => void;
}

export function DelayAnswers({ onAnswer, onAddTime }: DelayAnswersProps): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  // The choices open above the answers, so nothing moves under a finger that taps twice.
  return (
    <>
      {adding && (
        <DelayChoices
          purpose="add"
          onChoose={(minutes) => {
            setAdding(false);
            onAddTime(minutes);
          }}
        />
      )}
      <ButtonRow>
        <Button
          testID="rescue-held"
          look="tinted"
          size="large"
          label={t('rescue.held')}
          onPress={() => onAnswer('held')}
        />
        <Button
          testID="rescue-smoked"
          look="tinted"
          size="large"
          label={t('rescue.smoked')}
          onPress={() => onAnswer('smoked')}
        />
      </ButtonRow>
      <Button
        testID="rescue-add"
        look="plain"
        icon={adding ? 'chevron-down' : 'plus'}
        aria-expanded={adding}
        label={t('rescue.add')}
        onPress={() => setAdding(!adding)}
      />
    </>
  );
}
