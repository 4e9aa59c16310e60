/** Home's way into Rescue: the button and three one-tap delays, or the delay that is open. */
import { DELAY_CHOICES, type DelayMinutes, type RescueSession } from '@interval/records';
import { delayEnd } from '@interval/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { type LiveDelay, useSecondsLeft } from '../../hooks/useDelay';
import { useFormat } from '../../hooks/useSettings';
import { useTextScale } from '../../hooks/useTextScale';
import { countdown } from '../../i18n/format';
import { Button } from '../common/Button';

interface RescueRowProps {
  open: LiveDelay | null;
  onOpen: () => void;
  onStart: (minutes: DelayMinutes) => void;
}

/** The dock has to leave room for the timer, so its smaller buttons stop growing early. */
const MAX_SCALE = 1.5;

export function RescueRow({ open, onOpen, onStart }: RescueRowProps): ReactElement {
  const { t } = useTranslation();
  const largeText = useTextScale() > 1.15;
  if (open?.phase === 'counting') return <RunningDelay session={open.session} onPress={onOpen} />;
  if (open)
    return (
      <Button
        testID="home-rescue"
        look="tinted"
        maxScale={MAX_SCALE}
        label={t('home.delayQuestion')}
        onPress={onOpen}
      />
    );
  return (
    <View style={styles.row}>
      <Button
        testID="home-rescue"
        look="tinted"
        icon="wind"
        maxScale={MAX_SCALE}
        label={t('home.rescue')}
        onPress={onOpen}
        style={[styles.rescue, largeText && styles.ownLine]}
      />
      {DELAY_CHOICES.map((m) => (
        <Button
          key={m}
          testID={`home-delay-${m}`}
          look="tinted"
          size="small"
          maxScale={MAX_SCALE}
          label={t('time.minutes', { m })}
          aria-label={t('rescue.startLabel', { m })}
          onPress={() => onStart(m)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

function RunningDelay({ session, onPress }: { session: RescueSession; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      testID="home-rescue"
      look="tinted"
      icon="wind"
      maxScale={MAX_SCALE}
      label={t('home.delayLeft', { time: countdown(useSecondsLeft(session)) })}
      aria-label={t('home.delayRunning', { time: useFormat().clock(delayEnd(session)) })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  rescue: { flexGrow: 2 },
  ownLine: { width: '100%' },
  chip: { flexGrow: 1, borderRadius: RADIUS.pill },
});
