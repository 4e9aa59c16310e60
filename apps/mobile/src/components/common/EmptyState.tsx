/** An emoji, a line and a hint, where there is nothing else to show. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Emoji } from './Icon';
import { Words } from './Words';

interface EmptyStateProps {
  emoji: string;
  line: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ emoji, line, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Emoji symbol={emoji} size={36} />
      <Words type="heading" centred>
        {line}
      </Words>
      {hint && (
        <Words type="small" tone="muted" centred>
          {hint}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
