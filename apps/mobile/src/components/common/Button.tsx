/** Buttons, and a row that gives them equal weight. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { useTextScale } from '../../hooks/useTextScale';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

const LOOKS = {
  filled: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'tint', ink: 'onTint' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'red', ink: 'onAccent' },
  dangerPlain: { ground: null, ink: 'red' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface ActionButtonProps extends TouchProps {
  label: string;
  look?: keyof typeof LOOKS;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  maxScale?: number;
}

export function Button({
  label,
  look = 'filled',
  size = 'regular',
  icon,
  busy,
  maxScale,
  style,
  ...touch
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { ground, ink } = LOOKS[look];
  return (
    <Touch
      aria-busy={busy}
      {...touch}
      style={[styles.button, styles[size], ground && { backgroundColor: palette[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={18} />
      )}
      <Words
        type={size === 'small' ? 'label' : 'strong'}
        tone={ink}
        maxScale={maxScale}
        centred
        style={styles.label}
      >
        {label}
      </Words>
    </Touch>
  );
}

export function IconButton({
  icon,
  label,
  ...touch
}: TouchProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Touch aria-label={label} {...touch} style={[styles.iconButton, touch.style]}>
      <Icon name={icon} size={22} />
    </Touch>
  );
}

/** Equal columns, which stack once large text leaves a button less than `minWidth` of room. */
export function ButtonRow({
  children,
  minWidth = 120,
}: {
  children: ReactNode;
  minWidth?: number;
}): ReactElement {
  const flexBasis = minWidth * Math.min(useTextScale(), 2);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    paddingVertical: SPACE.xs,
  },
  small: { paddingHorizontal: SPACE.sm },
  regular: { paddingHorizontal: SPACE.md },
  large: { paddingHorizontal: SPACE.md, minHeight: 56, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
