/** The dialogs for language, consent and deleting all data. */
import { sameWords } from '@interval/rules';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentForm } from '../../components/ads/ConsentForm';
import { Button, ButtonRow } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Dialog } from '../../components/common/Dialog';
import { Field, ProblemLine } from '../../components/common/Field';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useSubmit } from '../../hooks/useSubmit';
import { LANGUAGES } from '../../i18n/languages';

interface Closable {
  onClose: () => void;
}

export function LanguageDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const save = useSubmit(useServices().changeSettings, onClose);
  const choices = [
    { code: null, name: t('settings.system') },
    ...Object.entries(LANGUAGES).map(([code, { name }]) => ({ code, name })),
  ];
  return (
    <Dialog title={t('settings.language')} onCancel={onClose}>
      {choices.map(({ code, name }) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          on={code === locale}
          onPress={() => save.run({ locale: code })}
        />
      ))}
      <ProblemLine text={save.problem} />
    </Dialog>
  );
}

export function ConsentDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const save = useSubmit(useServices().ads.recordChoice, onClose);
  return (
    <Dialog title={t('consent.title')} onCancel={onClose}>
      <ConsentForm onChoose={save.run} />
      <ProblemLine text={save.problem} />
      <Button look="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function WipeDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const word = t('wipe.word');
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const queries = useQueryClient();
  // Screens that are not in front still hold what they last read.
  const wipe = useSubmit(useServices().deleteAllData, () => void queries.resetQueries());
  return (
    <Dialog title={t('wipe.title')} body={t('wipe.body')} onCancel={onClose}>
      <Field
        autoCapitalize="none"
        autoCorrect={false}
        label={t('wipe.label', { word })}
        problem={refused && !sameWords(typed, word) ? t('wipe.mismatch', { word }) : wipe.problem}
        value={typed}
        onChangeText={setTyped}
      />
      <ButtonRow>
        <Button look="tinted" label={t('common.cancel')} onPress={onClose} />
        <Button
          look="danger"
          busy={wipe.busy}
          label={t('common.delete')}
          onPress={() => (sameWords(typed, word) ? wipe.run(undefined) : setRefused(true))}
        />
      </ButtonRow>
    </Dialog>
  );
}
