/** The ad consent question. Its two answers look the same. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common/Button';
import { Words } from '../common/Words';

export function ConsentForm({ onChoose }: { onChoose: (accepted: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Words>{t('consent.body')}</Words>
      <Words type="small" tone="muted">
        {t('consent.noNetwork')}
      </Words>
      <ButtonRow>
        <Button
          testID="consent-decline"
          look="tinted"
          label={t('consent.decline')}
          onPress={() => onChoose(false)}
        />
        <Button
          testID="consent-accept"
          look="tinted"
          label={t('consent.accept')}
          onPress={() => onChoose(true)}
        />
      </ButtonRow>
    </>
  );
}
