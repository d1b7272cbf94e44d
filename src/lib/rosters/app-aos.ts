import { findFaction } from '@/lib/matching/find-faction';

import { countOf } from './count-models';
import type { Roster, RosterHeader, RosterUnit } from './roster';
import { FIGURE, joinName, POINTS_WORD, readFigure, splitBlocks, type TextLine } from './text-lines';

type Section = 'general' | 'regiment' | 'renown' | 'loose';

const SECTIONS: [Section, RegExp][] = [
  [
    'general',
    /^(general['’]?s regiment|régiment du général|regiment des generals|generalsregiment)( \d+)?:?$/i,
  ],
  ['regiment', /^(r[eé]giment #?\d+|roster regiment|regiments):?$/i],
  ['renown', /^(regiments? of renown|régiments? de renom|(legendäre|ruhmreiche)s? regiment(er)?):?$/i],
  [
    'loose',
    /^(auxil+i?ary( units?)?|auxiliaries|faction terrain|endless spells|unités auxiliaires|terrain de faction|hilfs(truppen|einheiten)|fraktionsgelände):?$/i,
  ],
];
const GENERAL = /^g[eé]n[eé]ral$/i;
const REINFORCED = /^(reinforced|renforcée?s?|verstärkt)$/i;
const FOOTER = /^((created|exported) with|créé avec|erstellt mit|app ?:|data version)/i;
const TOTAL_AND_LIMIT = new RegExp(
  String.raw`(?<!\d)(\d{1,2}[.,]\d{3}|\d{1,5}) ?/ ?${FIGURE} ?${POINTS_WORD}$`,
  'i',
);
const TOTAL_ALONE = new RegExp(String.raw`\(${FIGURE} ?${POINTS_WORD}\)`, 'i');
const UNIT_PRICE = new RegExp(String.raw`[(（]${FIGURE}(?: ?${POINTS_WORD})?(?:[)）]|$)`, 'i');
const LEADING_COUNT = /^(\d{1,3})(?: ?[x×])? /;

function sectionOf({ text, bullet }: TextLine): Section | null {
  return bullet ? null : (SECTIONS.find(([, heading]) => heading.test(text))?.[0] ?? null);
}

function factionsIn({ text }: TextLine): string[] {
  return text.split(/ ?\| ?/).filter((part) => findFaction(part, 'secondary'));
}

/** Of "Orruk Warclans | Ironjawz | …" the second, and of "Grand Alliance Chaos | Skaven | …" too. */
function factionIn(lines: readonly TextLine[]): string | null {
  const known = lines.flatMap(factionsIn);
  const written = lines[0]?.text.split(/ ?\| ?/).find((part) => !/^grand alliance/i.test(part));
  return known.find((name) => findFaction(name)?.parentId) ?? known[0] ?? written ?? null;
}

function readHeader(header: readonly TextLine[]): RosterHeader {
  // New Recruit writes the same sections under a first line of "Name (1990 points)".
  const titleAt = Math.max(
    0,
    header.findLastIndex(({ text }) => TOTAL_AND_LIMIT.test(text)),
  );
  const text = header[titleAt]?.text ?? '';
  const title = TOTAL_AND_LIMIT.exec(text) ?? TOTAL_ALONE.exec(text);
  return {
    name: title && joinName(header.slice(0, titleAt), text.slice(0, title.index)),
    points: title && readFigure(title[1]),
    pointsLimit: title?.[2] ? readFigure(title[2]) : null,
    faction: factionIn(title ? header.slice(titleAt + 1) : header),
  };
}

/** An option can lose its bullet, as in "1x Champion". */
function isOption(line: TextLine): boolean {
  return (
    Boolean(line.bullet) ||
    ((countOf(line) > 0 || REINFORCED.test(line.text) || GENERAL.test(line.text)) &&
      !UNIT_PRICE.test(line.text))
  );
}

function readUnit(text: string, options: readonly TextLine[]): RosterUnit {
  const price = UNIT_PRICE.exec(text);
  const [prefix = '', count] = LEADING_COUNT.exec(text) ?? [];
  const name = text.slice(prefix.length, price?.index).trim();
  return {
    name,
    models: Number(count ?? /\((\d{1,3}) models?\)/i.exec(name)?.[1]) || null,
    points: price && readFigure(price[1]),
    reinforced: options.some((option) => REINFORCED.test(option.text)),
  };
}

/** A Regiment of Renown is a priced line that is not a unit, followed by unpriced members that are. */
function renownedRegiments(lines: readonly RosterUnit[]): RosterUnit[][] {
  const groups: RosterUnit[][] = [];
  for (const line of lines) {
    if (line.points || groups.length === 0) groups.push([line]);
    else groups[groups.length - 1].push(line);
  }
  return groups.map((group) => {
    const [{ points }, ...members] = group;
    if (!points || members.length === 0) return group;
    return members.map((member, index) => ({ ...member, groupPoints: index === 0 ? points : 0 }));
  });
}

function readUnits(body: readonly TextLine[]): RosterUnit[] {
  let regiments = 0;
  return splitBlocks(body, sectionOf).flatMap(({ head: section, lines }) => {
    const units = splitBlocks(lines, (line) => (isOption(line) ? null : line.text))
      .map((block) => readUnit(block.head, block.lines))
      .filter(({ name }) => name);
    if (section === 'loose') return units;
    const isGenerals = section === 'general' || lines.some(({ text }) => GENERAL.test(text));
    const leader = isGenerals ? 'general' : 'leader';
    return (section === 'renown' ? renownedRegiments(units) : [units]).flatMap((members) => {
      const number = ++regiments;
      return members.map((unit, index): RosterUnit => ({
        ...unit,
        regiment: { number, place: section === 'renown' ? 'renown' : index === 0 ? leader : 'follower' },
      }));
    });
  });
}

/** Text from the official Age of Sigmar app. Null if the text is something else. */
export function readAppAos(all: readonly TextLine[]): Roster | null {
  const lines = all.filter(({ text }) => !/^[-–—_=]+$/.test(text));
  const start = lines.findIndex(sectionOf);
  if (start < 0) return null;
  const rest = lines.slice(start);
  const footerAt = rest.findIndex(({ text }) => FOOTER.test(text));
  const units = readUnits(footerAt < 0 ? rest : rest.slice(0, footerAt));
  return { format: 'appaos', system: 'secondary', ...readHeader(lines.slice(0, start)), units };
}
