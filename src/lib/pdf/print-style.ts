import { SKINS } from '@/theme/skins';
import { FONT } from '@/theme/typography';

import type { Markup } from './html';

export const PAGE_MARGIN_PT = 44;

/** Where each of the app's fonts can be read, by family. */
export type FontUrls = Record<string, string>;

const { accent, text, muted, border, rule, tile, danger } = SKINS.bone;
const DISPLAY = `'${FONT.display}', Georgia, serif`;
const STRONG = `'${FONT.strong}', sans-serif`;

// The page stays white, which spares ink. docs/pdf.md lists what it styles.
const RULES = `
@page {
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 7.5pt '${FONT.regular}', sans-serif; color: ${muted}; }
}
* { box-sizing: border-box; margin: 0; font-weight: normal; }
body { font: 9.5pt/1.45 '${FONT.regular}', sans-serif; color: ${text}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { display: flex; align-items: center; gap: 16pt; padding-bottom: 12pt; border-bottom: 3pt double ${accent}; }
header div { flex: 1; }
header svg { width: 50pt; height: 50pt; }
.kind { font: 9pt ${DISPLAY}; letter-spacing: 1.4pt; color: ${accent}; }
h1 { font: 23pt/1.25 ${DISPLAY}; }
h2 { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; margin-top: 15pt;
  padding-bottom: 3pt; border-bottom: 0.75pt solid ${accent}; font: 11.5pt ${DISPLAY}; letter-spacing: 0.4pt;
  color: ${accent}; break-after: avoid; }
h2 small { font: 9pt ${STRONG}; letter-spacing: 0; color: inherit; white-space: nowrap; }
main p, main ul { margin-top: 6pt; }
ul { padding-left: 14pt; }
strong, tfoot td { font-family: ${STRONG}; }
small, figcaption, footer { font-size: 8pt; color: ${muted}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, figure, .tiles, .note, .blanks, .together, footer { break-inside: avoid; }
th, td { padding: 3.5pt 6pt 3.5pt 0; text-align: left; vertical-align: baseline; border-bottom: 0.5pt solid ${rule}; }
th { font: 7.5pt ${STRONG}; color: ${muted}; }
tfoot { display: table-row-group; }
tfoot td { border-top: 0.75pt solid ${border}; border-bottom: 0; }
.number { width: 16%; padding: 3.5pt 0 3.5pt 6pt; text-align: right; font-variant-numeric: tabular-nums; }
.muted { color: ${muted}; }
.pill { margin-left: 4pt; padding: 0.5pt 5pt; border: 0.5pt solid ${border}; border-radius: 99pt; font-size: 7.5pt;
  color: ${accent}; white-space: nowrap; }
.tiles { display: flex; gap: 8pt; margin-top: 12pt; }
.tiles div { flex: 1; padding: 7pt; border-radius: 7pt; background: ${tile}; text-align: center; }
.tiles b { display: block; font: 16pt/1.3 ${DISPLAY}; }
.note { margin-top: 12pt; padding: 7pt 10pt; border: 0.75pt solid ${border}; border-radius: 7pt; }
.note.alert { border-color: ${danger}; }
.blanks { display: flex; gap: 14pt; margin-top: 30pt; }
.blanks small { flex: 1; padding-top: 2pt; border-top: 0.5pt solid ${muted}; }
.photos figure { display: inline-block; width: 33.3%; padding: 8pt 4pt 0; vertical-align: top; }
.photos { font-size: 0; }
.photos img { display: block; width: 100%; height: 120pt; margin-bottom: 3pt; object-fit: contain;
  border-radius: 4pt; background: ${tile}; }
.new-page { break-before: page; }
footer { margin-top: 18pt; text-align: center; }
`;

export function printStyle(fonts: FontUrls): Markup {
  const faces = Object.entries(fonts).map(
    ([family, url]) => `@font-face { font-family: '${family}'; src: url('${url}'); }`,
  );
  return { markup: `<style>${faces.join('')}${RULES}</style>` };
}
