/** The bundled font files. */
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import { FONT } from './theme';

export const FONT_FILES: Record<string, FontSource> = {
  ...(Feather.font as Record<string, FontSource>),
  [FONT.regular]: require('../../assets/fonts/Figtree-Regular.ttf') as number,
  [FONT.semibold]: require('../../assets/fonts/Figtree-SemiBold.ttf') as number,
  [FONT.bold]: require('../../assets/fonts/Figtree-Bold.ttf') as number,
};
