/** The 2, 5 and 10 minute choice: large to start a delay, compact to add to one. */
import { DELAY_CHOICES, type DelayMinutes } from '@interval/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Touch } from '../common/Touch';
import { Words } from '../common/Words';

interface DelayChoicesProps {
  purpose: 'start' | 'add';
  onChoose: (minutes: DelayMinutes) => void;
}

export function DelayChoices({ purpose, onChoose }: DelayChoicesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {DELAY_CHOICES.map((m) => (
        <Touch
          key={m}
          testID={`rescue-delay-${m}`}
          aria-label={t(`rescue.${purpose}Label`, { m })}
          onPress={() => onChoose(m)}
          style={[styles.choice, styles[purpose]]}
        >
          {purpose === 'start' ? (
            <>
              <Words type="hero" tone="onAccent">
                {m}
              </Words>
              <Words type="label" tone="onAccent" maxScale={1.5}>
                {t('rescue.minutesUnit')}
              </Words>
            </>
          ) : (
            <Words type="strong" tone="onAccent" maxScale={1.3}>{`+${t('time.minutes', { m })}`}</Words>
          )}
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.md },
  choice: { flex: 1, alignItems: 'center', backgroundColor: palette.accent },
  start: { minHeight: 104, borderRadius: RADIUS.sheet },
  add: { borderRadius: RADIUS.pill },
}));
