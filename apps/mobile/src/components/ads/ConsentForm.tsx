/** The ad consent question. Its two answers look the same. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common/Button';
import { Words } from '../common/Words';

export function ConsentQuestion(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Words>{t('consent.body')}</Words>
      <Words type="small" tone="muted">
        {t('consent.noNetwork')}
      </Words>
    </>
  );
}

export function ConsentAnswers({ onChoose }: { onChoose: (accepted: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        testID="consent-decline"
        look="tinted"
        size="large"
        label={t('consent.decline')}
        onPress={() => onChoose(false)}
      />
      <Button
        testID="consent-accept"
        look="tinted"
        size="large"
        label={t('consent.accept')}
        onPress={() => onChoose(true)}
      />
    </ButtonRow>
  );
}
