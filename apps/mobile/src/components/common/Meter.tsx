/** A thin bar filled to a fraction. The words beside it say what it shows. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';

export function Meter({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
