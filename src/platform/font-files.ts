import { FONT } from '@/theme/typography';

/** The bundled asset of each font family. */
export const FONT_FILES: Record<string, number> = {
  [FONT.display]: require('../../assets/fonts/cinzel-semibold.ttf'),
  [FONT.regular]: require('../../assets/fonts/noto-sans-regular.ttf'),
  [FONT.strong]: require('../../assets/fonts/noto-sans-semibold.ttf'),
};
