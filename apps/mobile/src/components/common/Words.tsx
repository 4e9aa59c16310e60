/** All text in the app: one of the theme's type styles, following the system's text size. */
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Tone, TYPE, type TypeStyle } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { SCALES_TEXT_ITSELF, useTextScale } from '../../hooks/useTextScale';

interface WordsProps extends TextProps {
  type?: TypeStyle;
  tone?: Tone;
  centred?: boolean;
  /** Marks the text as a heading of this level. */
  level?: 1 | 2;
  /** Replaces the style's size, for text that must fit a measured space. */
  size?: number;
  maxScale?: number;
}

export function Words({
  type = 'body',
  tone = 'text',
  centred,
  level,
  size,
  maxScale,
  style,
  ...text
}: WordsProps): ReactElement {
  const palette = usePalette();
  const spec = TYPE[type];
  const cap = maxScale ?? spec.maxScale;
  const scale = Math.min(useTextScale(), cap);
  const fontSize = (size ?? spec.size) * (SCALES_TEXT_ITSELF ? 1 : scale);
  return (
    <Text
      maxFontSizeMultiplier={cap}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        {
          color: palette[tone],
          fontFamily: spec.font,
          fontSize,
          lineHeight: Math.round(fontSize * spec.leading),
        },
        (type === 'timer' || type === 'figure') && { fontVariant: ['tabular-nums'] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
