import { groupBy } from '@/lib/lists/group-by';
import { findFaction } from '@/lib/matching/find-faction';

import { countOf, modelsInBlock, type Nesting, visibleNesting } from './count-models';
import type { Roster, RosterHeader, RosterUnit } from './roster';
import {
  isBattleSize,
  joinName,
  readPriced,
  splitBlocks,
  type TextLine,
  withoutNote,
  withoutSurplus,
} from './text-lines';

const FOOTER = /^export\S* .*\bv\d+\.\d/i;
const HEADING =
  /^(characters?|battleline|other datasheets|attached units|personnages|unités attachées|charaktermodelle|angeschlossene einheiten)$/i;
const ATTACHED_GROUP = /^(attached unit \d+|unité (attachée \d+|\d+ attachée)|angeschlossene einheit \d+)$/i;

export function isAppFooter({ text }: TextLine): boolean {
  return FOOTER.test(text);
}

export function isSizeLine(line: TextLine): boolean {
  return isBattleSize(readPriced(line)?.name ?? '');
}

function isWargear(line: TextLine | undefined): boolean {
  return Boolean(line && (line.bullet || countOf(line)));
}

/** The title and the battle size look like units, but no heading comes before them and no wargear after. */
function startOfUnits(lines: readonly TextLine[]): number {
  let priced = 0;
  let pastSize = false;
  return lines.findIndex((line, index) => {
    if (HEADING.test(line.text)) return true;
    if (!readPriced(line)) return false;
    priced++;
    if (isSizeLine(line)) {
      pastSize = priced > 1;
      return false;
    }
    return pastSize || isWargear(lines[index + 1]);
  });
}

/** A Space Marine list names its chapter on a line of its own. */
function factionIn(lines: readonly TextLine[]): string | null {
  const names = lines.filter((line) => !readPriced(line)).map(({ text }) => text);
  const known = names.filter((name) => findFaction(name, 'primary'));
  const chapter = known.find((name) => findFaction(name)?.parentId === findFaction(known[0])?.id);
  return chapter ?? known[0] ?? names[0] ?? null;
}

export function readAppHeader(written: readonly TextLine[]): RosterHeader {
  const hasTitle = written.some((line) => readPriced(line) && !isSizeLine(line));
  const header = hasTitle ? written : written.map(withoutNote);
  const priced = header.filter(readPriced);
  const hasSize =
    priced.length > 1 || (priced.length === 1 && priced[0] !== header[0] && isSizeLine(priced[0]));
  const size = hasSize ? priced.pop() : undefined;
  const titleAt = header.findLastIndex((line) => line === priced.at(-1));
  const title = titleAt < 0 ? null : readPriced(header[titleAt]);
  const afterEventHeader =
    header.slice(0, titleAt + 1).findLastIndex(({ text }) => /^\+{5,}$/.test(text)) + 1;
  return {
    name: title && joinName(header.slice(afterEventHeader, titleAt), title.name),
    points: title?.points ?? null,
    pointsLimit: (size && readPriced(size)?.points) ?? null,
    faction: factionIn(header.slice(titleAt + 1)),
  };
}

/** The layout that bullets every wargear line also writes "Points" with a capital, and marks models with ◦. */
function nestingOf(body: readonly TextLine[]): Nesting {
  const isFlat = body.every(({ indent }) => indent === body[0].indent);
  const bulletsFirstWargearOnly = body.some(
    (line) => !line.bullet && (countOf(line) || line.text.endsWith(' points)')),
  );
  return visibleNesting(body) ?? (isFlat && bulletsFirstWargearOnly ? 'order' : 'none');
}

function sectionOf(line: TextLine): 'attached' | 'ordinary' | null {
  if (line.bullet || countOf(line) || readPriced(line)) return null;
  if (ATTACHED_GROUP.test(line.text)) return 'attached';
  return /^[\p{Lu} -]+$/u.test(line.text) ? 'ordinary' : null;
}

function readUnits(body: readonly TextLine[], total: number | null): RosterUnit[] {
  const nesting = nestingOf(body);
  const sections = splitBlocks([{ text: 'UNITS', indent: 0, bullet: null }, ...body], sectionOf).map(
    (section) => ({
      kind: section.head,
      units: splitBlocks(section.lines, readPriced)
        .filter(({ head }) => head.name)
        .map(({ head, lines }): RosterUnit => ({
          ...head,
          // Players trim the wargear to post a list, and the sizes go with it.
          models: lines.some(countOf) ? modelsInBlock(lines, nesting) : null,
        })),
    }),
  );

  // The app can print a unit twice: alone in an attached group, and again under its ordinary heading.
  const keyOf = ({ name, points }: RosterUnit): string => `${name} ${points}`;
  const ordinary = groupBy(
    sections.flatMap(({ kind, units }) => (kind === 'ordinary' ? units : [])),
    keyOf,
  );
  const reprints = sections.flatMap(({ kind, units }) =>
    kind === 'attached' && units.length === 1 ? (ordinary.get(keyOf(units[0]))?.shift() ?? []) : [],
  );
  return withoutSurplus(
    sections.flatMap(({ units }) => units),
    reprints,
    total,
  );
}

/** Text from the official Warhammer 40,000 app, in any of its languages. Null if the text is something else. */
export function readApp40k(written: readonly TextLine[]): Roster | null {
  const lines = written.map((line, index) => (isWargear(written[index + 1]) ? withoutNote(line) : line));
  const start = startOfUnits(lines);
  if (start < 0) return null;
  const rest = lines.slice(start);
  const footerAt = rest.findIndex(isAppFooter);
  const header = readAppHeader(lines.slice(0, start));
  const units = readUnits(footerAt < 0 ? rest : rest.slice(0, footerAt), header.points);
  return units.length > 0 ? { format: 'app40k', system: 'primary', ...header, units } : null;
}
