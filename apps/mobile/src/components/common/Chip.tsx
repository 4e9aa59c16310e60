/** A pill that is on or off. */
import type { ReactElement } from 'react';

import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface ChipProps extends TouchProps {
  label: string;
  on: boolean;
}

export function Chip({ label, on, style, ...touch }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch role="checkbox" aria-checked={on} {...touch} style={[styles.chip, on && styles.on, style]}>
      <Words type="label" tone={on ? 'onAccent' : 'text'} centred>
        {label}
      </Words>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  on: { backgroundColor: palette.accent },
}));
