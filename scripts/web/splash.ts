import { SPLASH_ID } from '@/constants/web-app';
import { EMBLEM } from '@/theme/emblem';
import { SKINS } from '@/theme/skins';
import { SPACE } from '@/theme/tokens';
import { FONT, TYPE } from '@/theme/typography';

import { emblem } from '../emblem-markup';

const ONE_INK = { sprue: 'currentColor', bare: 'currentColor', painted: 'currentColor' };

function fontFace(family: string, files: string[]): string {
  const file = files.find((name) => name.replaceAll('-', '').includes(family.replace('-', '').toLowerCase()));
  if (!file) throw new Error(`The export has no file for the font ${family}`);
  return `@font-face { font-family: ${family}; src: url("/${file}"); }`;
}

/**
 * What the page shows until the app has drawn. The browser is otherwise idle while it compiles the app,
 * so this also has it open the fonts and its number formats, which the first screen would have to wait for.
 */
export function splash(files: string[]): string {
  const { bone, gunmetal } = SKINS;
  return `<style>
${Object.values(FONT)
  .map((family) => fontFace(family, files))
  .join('\n')}
#${SPLASH_ID} { position: fixed; inset: 0; display: grid; place-content: center; justify-items: center; gap: ${SPACE.sm}px; color: light-dark(${bone.muted}, ${gunmetal.muted}); font: ${TYPE.body.fontSize}px ${FONT.regular}; }
#${SPLASH_ID} p { margin: 0; font: ${TYPE.brand.fontSize}px ${FONT.display}; letter-spacing: ${TYPE.brand.letterSpacing}px; }
#${SPLASH_ID} b { font: inherit; font-family: ${FONT.strong}; }
</style>
<div id="${SPLASH_ID}">
<svg aria-hidden="true" width="${EMBLEM.grid}" viewBox="0 0 ${EMBLEM.grid} ${EMBLEM.grid}">${emblem(ONE_INK, 1)}</svg>
<p>Sprueborn</p><span>From sprue to <b>finished</b></span>
</div>
<script>(0).toLocaleString('en');</script>`;
}
