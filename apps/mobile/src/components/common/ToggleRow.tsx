/** A label and a switch, tapped as one. */
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Touch } from './Touch';
import { Words } from './Words';

interface ToggleRowProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToggleRow({ label, on, onChange, quiet, style }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-label={label}
      onPress={() => onChange(!on)}
      style={[styles.row, style]}
    >
      <Words type={quiet ? 'small' : 'body'} tone={quiet ? 'muted' : 'text'} style={styles.label}>
        {label}
      </Words>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.md },
  label: { flexShrink: 1 },
  track: { width: 44, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: palette.card },
}));
