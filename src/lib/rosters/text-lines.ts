import { checkRowCount } from '@/lib/files/unreadable';
import { sumBy } from '@/lib/lists/sum-by';
import { tidy } from '@/lib/text/tidy';

import type { RosterUnit } from './roster';

export interface TextLine {
  /** Without its indentation and bullet. */
  text: string;
  indent: number;
  bullet: string | null;
}

export interface PricedText {
  name: string;
  points: number;
}

// No line of a list needs more, and the bound keeps every pattern below quick on any input.
const LONGEST_LINE = 1000;
const BULLET = /^(?:[•◦·▪●○]|[*-](?= ))/;

/** 2000, 2,000, 2.000, 2'000 or 2 000. */
export const FIGURE = String.raw`(\d{1,3}(?:[.,'’ ]\d{3})|\d{1,5})`;
export const POINTS_WORD = '(?:points?|pts?|punkte?|pkt|puntos|punti)\\.?';
const PRICE_ANYWHERE = new RegExp(String.raw`\(${FIGURE} ?${POINTS_WORD}\)`, 'i');
const PRICE = new RegExp(`${PRICE_ANYWHERE.source}$`, 'i');

const BATTLE_SIZE =
  /^(combat patrol|incursion|strike force|onslaught|boarding patrol|patrouille|force de frappe|offensive|kampfpatrouille|einfall|einsatzverband|großangriff)$/i;

export function readFigure(figure: string): number {
  return Number(figure.replace(/\D/g, ''));
}

/** The lines that hold something. */
export function textLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  for (const [whole] of text.matchAll(/[^\r\n\u2028]+/g)) {
    const raw = whole.slice(0, LONGEST_LINE);
    const tidied = tidy(raw);
    if (!tidied) continue;
    const bullet = BULLET.exec(tidied)?.[0] ?? null;
    checkRowCount(
      lines.push({ text: bullet ? tidied.slice(1).trim() : tidied, indent: raw.search(/\S/), bullet }),
    );
  }
  return lines;
}

/** "Name (90 points)" */
export function readPriced({ text, bullet }: TextLine): PricedText | null {
  const price = bullet ? null : PRICE.exec(text);
  return price && { name: text.slice(0, price.index).trim(), points: readFigure(price[1]) };
}

/** The line up to its first price, without the footnote mark or the player's note that follows. */
export function withoutNote(line: TextLine): TextLine {
  const price = PRICE_ANYWHERE.exec(line.text);
  return price ? { ...line, text: line.text.slice(0, price.index + price[0].length) } : line;
}

export function isBattleSize(name: string): boolean {
  return BATTLE_SIZE.test(name);
}

/** A list's name, which can be empty or run over several lines before the one with its total. */
export function joinName(above: readonly TextLine[], last: string): string | null {
  return tidy([...above.map(({ bullet, text }) => `${bullet ?? ''} ${text}`), last].join(' ')) || null;
}

/** Each line that starts a block, with the lines up to the next. Lines before the first block are left out. */
export function splitBlocks<H>(
  lines: readonly TextLine[],
  readHead: (line: TextLine) => H | null,
): { head: H; lines: TextLine[] }[] {
  const blocks: { head: H; lines: TextLine[] }[] = [];
  for (const line of lines) {
    const head = readHead(line);
    if (head === null) blocks.at(-1)?.lines.push(line);
    else blocks.push({ head, lines: [] });
  }
  return blocks;
}

/** Leaves out lines that may not be units, but only where that brings the list to exactly its stated total. */
export function withoutSurplus(
  units: RosterUnit[],
  doubtful: readonly RosterUnit[],
  total: number | null,
): RosterUnit[] {
  const pointsOf = ({ points }: RosterUnit): number => points ?? 0;
  let surplus = total === null ? 0 : sumBy(units, pointsOf) - total;
  if (surplus <= 0) return units;
  const exact = doubtful.find((unit) => pointsOf(unit) === surplus);
  const dropped = new Set<RosterUnit>();
  for (const unit of exact ? [exact] : doubtful) {
    if (pointsOf(unit) > surplus) continue;
    dropped.add(unit);
    surplus -= pointsOf(unit);
  }
  return surplus === 0 ? units.filter((unit) => !dropped.has(unit)) : units;
}
