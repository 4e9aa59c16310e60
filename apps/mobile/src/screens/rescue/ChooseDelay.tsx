/** The 2, 5 or 10 minute choice, over the record of earlier delays. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pending } from '../../components/common/Pending';
import { Words } from '../../components/common/Words';
import { DelayChoices } from '../../components/rescue/DelayChoices';
import { DelayRecord } from '../../components/rescue/DelayRecord';
import { SPACE } from '../../constants/theme';
import { useRescueRecord, useStartDelay } from '../../hooks/useDelay';
import { Screen } from '../shared/Screen';

export function ChooseDelay({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const start = useStartDelay();
  const record = useRescueRecord();
  return (
    <Screen title={t('rescue.title')} onBack={onLeave}>
      <View style={styles.choice}>
        <Words type="title" level={2}>
          {t('rescue.chooseTitle')}
        </Words>
        <Words tone="muted" style={styles.body}>
          {t('rescue.chooseBody')}
        </Words>
        <DelayChoices purpose="start" onChoose={start} />
      </View>
      {record.data ? <DelayRecord record={record.data} /> : <Pending query={record} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACE.xs, marginVertical: SPACE.md },
  body: { marginBottom: SPACE.lg },
});
