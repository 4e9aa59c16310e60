/** A titled, bordered group of rows, and the row that leads somewhere. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { Divider } from '../common/Card';
import { ProblemLine } from '../common/Field';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { Words } from '../common/Words';

export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {title && (
        <Words type="label" tone="muted" level={2}>
          {title}
        </Words>
      )}
      <View style={styles.group}>
        {Children.map(
          children,
          (child, index) =>
            child && (
              <>
                {index > 0 && <Divider />}
                {child}
              </>
            ),
        )}
      </View>
    </>
  );
}

interface LinkRowProps {
  label: string;
  value?: string;
  danger?: boolean;
  busy?: boolean;
  problem?: string;
  testID?: string;
  onPress: () => void;
}

export function LinkRow({ label, value, danger, busy, problem, ...touch }: LinkRowProps): ReactElement {
  const { accent } = usePalette();
  const styles = useStyles();
  return (
    <Touch {...touch} aria-busy={busy} style={styles.row}>
      <View style={styles.words}>
        <Words tone={danger ? 'red' : 'text'}>{label}</Words>
        {value && (
          <Words type="small" tone="muted">
            {value}
          </Words>
        )}
        <ProblemLine text={problem} />
      </View>
      {busy ? <ActivityIndicator aria-hidden color={accent} /> : <Icon name="chevron-right" size={18} />}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  group: {
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  words: { flex: 1 },
}));
