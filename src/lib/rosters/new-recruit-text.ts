import { findFaction } from '@/lib/matching/find-faction';

import { isSizeLine, readAppHeader } from './app-40k';
import { modelsInBlock, visibleNesting } from './count-models';
import {
  factionOfCatalogue,
  readBreadcrumb,
  type Roster,
  type RosterFormat,
  type RosterHeader,
  type RosterUnit,
} from './roster';
import {
  FIGURE,
  isBattleSize,
  POINTS_WORD,
  readFigure,
  splitBlocks,
  type TextLine,
  withoutSurplus,
} from './text-lines';

interface UnitLine {
  name: string;
  models: number | null;
  points: number;
  /** Wargear after a colon, or a player's note. */
  rest: string;
}

interface Parts {
  header: RosterHeader;
  body: readonly TextLine[];
}

const FACTION = /^\+ ?FACTION KEYWORD ?: ?(.*)/i;
const TOTAL = new RegExp(String.raw`^\+ ?TOTAL ARMY POINTS ?: ?${FIGURE}`, 'i');
const PREFIX = /^(?:[a-z]{1,12} ?\d+ ?: ?|\+ (?=\d))?(?:(\d{1,4}) ?[x×] )?/i;
const PRICE = new RegExp(String.raw`[([]${FIGURE} ?${POINTS_WORD}[)\]]`, 'i');
/** What a note that quotes a unit has before the price, and a unit's name never does. */
const NOTE = /^[(+&>]|:|\(\+|\b\d+x /;

function readUnitLine({ text, bullet }: TextLine): UnitLine | null {
  const price = bullet ? null : PRICE.exec(text);
  if (!price) return null;
  const [prefix = '', models] = PREFIX.exec(text) ?? [];
  const name = text.slice(prefix.length, price.index).trim();
  if (!name || NOTE.test(name) || isBattleSize(name)) return null;
  return {
    name,
    models: Number(models) || null,
    points: readFigure(price[1]),
    rest: text.slice(price.index + price[0].length),
  };
}

function isWargear({ text }: TextLine): boolean {
  return /^\d+ with /.test(text);
}

function formatOf(body: readonly TextLine[], heads: readonly UnitLine[]): RosterFormat {
  if (heads.some(({ rest }) => rest.startsWith(':'))) return 'nr-wtc-compact';
  return body.some(isWargear) ? 'nr-wtc' : 'nr-gw';
}

function firstCapture(lines: readonly TextLine[], pattern: RegExp): string | undefined {
  return pattern.exec(lines.find(({ text }) => pattern.test(text))?.text ?? '')?.[1];
}

function splitAtEventHeader(lines: readonly TextLine[]): Parts | null {
  const start = lines.findIndex(({ text }) => FACTION.test(text));
  if (start < 0) return null;
  const total = firstCapture(lines, TOTAL);
  const header = {
    faction: factionOfCatalogue(firstCapture(lines, FACTION) ?? '', 'primary'),
    name: null,
    points: total === undefined ? null : readFigure(total),
    pointsLimit: null,
  };
  return { header, body: lines.slice(start) };
}

/** Its unit lines also come under the official app's header, a line of "Xenos - Orks", or nothing. */
function splitAtUnits(lines: readonly TextLine[]): Parts | null {
  const heads = lines.map(readUnitLine);
  const marked = heads.map((head) => Boolean(head?.models || head?.rest.startsWith(':')));
  const first = marked.indexOf(true);
  if (first < 0 || 2 * marked.filter(Boolean).length < heads.filter(Boolean).length) return null;
  const afterSize = lines.slice(0, first).findLastIndex(isSizeLine) + 1;
  const start = afterSize || heads.findIndex((head, index) => head && (index > 0 || first === 0));
  const header = readAppHeader(lines.slice(0, start));
  const faction = readBreadcrumb(header.faction ?? '')?.faction ?? header.faction;
  return { header: { ...header, faction }, body: lines.slice(start) };
}

/** New Recruit's three tournament styles. Null if the text is something else. */
export function readNewRecruitText(lines: readonly TextLine[]): Roster | null {
  const parts = splitAtEventHeader(lines) ?? splitAtUnits(lines);
  if (!parts) return null;
  const { header, body } = parts;

  // Every line has a bullet here, so a paste that lost its indentation gives no model counts.
  const nesting = visibleNesting(body.filter(({ bullet }) => bullet));
  const blocks = splitBlocks(body, readUnitLine);
  const units = blocks.map(({ head, lines: wargear }): RosterUnit => ({
    name: head.name,
    points: head.points,
    models: head.models ?? (nesting && modelsInBlock(wargear, nesting)),
  }));
  const unarmed = units.filter((_, index) => {
    const { head, lines: below } = blocks[index];
    return (
      !head.rest.startsWith(':') &&
      (head.rest !== '' || !below.some((line) => line.bullet || isWargear(line)))
    );
  });

  return {
    format: formatOf(
      body,
      blocks.map(({ head }) => head),
    ),
    system: findFaction(header.faction)?.system ?? 'primary',
    ...header,
    units: withoutSurplus(units, unarmed, header.points),
  };
}
