/** Decorative pictures: an outline icon or an emoji. The words beside them carry the meaning. */
import Feather from '@expo/vector-icons/Feather';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'muted', size = 20 }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});

export function Emoji({ symbol, size = 24 }: { symbol: string; size?: number }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {symbol}
    </Text>
  );
}
