import { sumBy } from '@/lib/lists/sum-by';

import type { TextLine } from './text-lines';

// A counted bullet is a model only if wargear is nested under it, and a block with no nesting is one model.

/** How a list shows that wargear belongs to a model. `order` is what is left once a paste loses its indentation. */
export type Nesting = 'hollow-bullets' | 'indentation' | 'order' | 'none';

const COUNT = /^(\d{1,4}) ?[x×] /i;
const REMARK = /:|\(\+\d|^(warlord|kriegsherr|seigneur de guerre)$/i;
const HOLLOW = /[◦○]/;

export function countOf({ text }: TextLine): number {
  return Number(COUNT.exec(text)?.[1] ?? 0);
}

function isHollow(line: TextLine | undefined): boolean {
  return HOLLOW.test(line?.bullet ?? '');
}

/** Null where neither bullets nor indentation show any. */
export function visibleNesting(lines: readonly TextLine[]): Nesting | null {
  if (lines.some(isHollow)) return 'hollow-bullets';
  const depths = new Set(lines.filter(countOf).map(({ indent }) => indent));
  return depths.size > 1 ? 'indentation' : null;
}

function modelsByHollowBullets(lines: readonly TextLine[]): TextLine[] {
  const shown = lines.filter((line) => countOf(line) || isHollow(line));
  return shown.filter((line, index) => !isHollow(line) && isHollow(shown[index + 1]));
}

function modelsByIndentation(lines: readonly TextLine[]): TextLine[] {
  const bullets = lines.filter((line) => line.bullet && (countOf(line) || !REMARK.test(line.text)));
  const outermost = bullets.filter(countOf).reduce((least, { indent }) => Math.min(least, indent), Infinity);
  return bullets.filter(({ indent }, index) => indent === outermost && bullets[index + 1]?.indent > indent);
}

/** Only a model's first wargear line has a bullet. Tokens come before the models, so pairs are made from the end. */
function modelsByOrder(lines: readonly TextLine[]): TextLine[] {
  const counted = lines.filter(countOf);
  const models: TextLine[] = [];
  for (let at = counted.length - 1; at > 0; at--) {
    if (counted[at].bullet && counted[at - 1].bullet) models.push(counted[--at]);
  }
  return models;
}

const MODEL_LINES: Record<Nesting, (lines: readonly TextLine[]) => TextLine[]> = {
  'hollow-bullets': modelsByHollowBullets,
  indentation: modelsByIndentation,
  order: modelsByOrder,
  none: () => [],
};

export function modelsInBlock(lines: readonly TextLine[], nesting: Nesting): number {
  return sumBy(MODEL_LINES[nesting](lines), countOf) || 1;
}
