import { INPUT_LIMITS } from '@contract/input-limits';
import type { GameSystem } from '@contract/vocabulary';

import { definePart } from '@/data/part';
import { sourceIdsPart } from '@/data/source-ids';
import type { CatalogUnit, Faction } from '@/data/types';
import { type UnitCatalogue, unitsPart } from '@/lib/catalogue/catalogue';
import { factionById } from '@/lib/catalogue/factions';
import { groupBy } from '@/lib/lists/group-by';
import { nameWords } from '@/lib/search/fold-name';

import { homeOf } from './find-faction';

export interface UnitQuery {
  name: string;
  system: GameSystem | null;
  faction: Faction | undefined;
  /** A list builder's ids, most particular first. */
  sourceIds?: readonly string[];
}

export interface UnitMatch {
  unit: CatalogUnit;
  /** Another unit fits as well, or this one fits only loosely, so the preview asks the user to check it. */
  guessed: boolean;
}

export interface UnitMatcher extends UnitCatalogue {
  match(query: UnitQuery): UnitMatch | undefined;
}

interface Spelling {
  unit: CatalogUnit;
  text: string;
  words: string[];
  isAlias: boolean;
}

const RULES_VARIANT = /\[legends\]|\(?scourge of \w+[:)]?|\(\d+ models?\)/gi;
const REMARK = /[(+[].*/;
const FILLER = new Set([
  'squad',
  'squadron',
  'team',
  'mob',
  'unit',
  'the',
  'of',
  'in',
  'on',
  'with',
  'w',
  'and',
  'armour',
  'armor',
  'primari',
  'marine',
  'battlesuit',
]);
const UNRELATED = 200;

/** "Terminator Captain" and "Captain in Terminator Armour" share one. */
function looseKey(words: readonly string[]): string {
  return words
    .filter((word) => !FILLER.has(word))
    .sort()
    .join(' ');
}

function factionDistance(unit: CatalogUnit, faction: Faction | undefined): number {
  if (!faction) return unit.subFactionId ? 2 : 0;
  if (unit.factionId === homeOf(faction)) {
    if (unit.subFactionId === faction.id) return 0;
    return unit.subFactionId ? 4 : 2;
  }
  const allies = [...faction.alsoFields, ...(factionById(faction.parentId)?.alsoFields ?? [])];
  return allies.includes(unit.factionId) ? 100 : UNRELATED;
}

/** The army's own faction comes first, then a name before an alias, then the exact spelling. */
function closest(
  spellings: readonly Spelling[] | undefined,
  { name, system, faction }: UnitQuery,
): UnitMatch | undefined {
  const typed = name.toLowerCase();
  const [best, ...others] = (spellings ?? [])
    .filter(({ unit }) => system === null || unit.system === system)
    .map(({ unit, text, isAlias }) => ({
      unit,
      distance:
        factionDistance(unit, faction) +
        (isAlias ? 20 : 0) +
        (text === typed ? 0 : 10) +
        (typed.includes('[legends]') ? (unit.legacy ? 0 : 40) : Number(unit.legacy)),
    }))
    .sort((a, b) => a.distance - b.distance);
  if (!best) return undefined;
  const rivalled = others.some(
    ({ unit, distance }) =>
      unit !== best.unit &&
      (distance === best.distance || (!faction && unit.factionId !== best.unit.factionId)),
  );
  return { unit: best.unit, guessed: rivalled || (best.distance >= UNRELATED && system !== 'secondary') };
}

export function createUnitMatcher(
  catalogue: UnitCatalogue,
  bySourceId: ReadonlyMap<string, string>,
): UnitMatcher {
  const spellings = catalogue.units.flatMap((unit) =>
    [unit.name, ...unit.aliases].map((text, index): Spelling => ({
      unit,
      text: text.toLowerCase(),
      words: nameWords(text),
      isAlias: index > 0,
    })),
  );
  const exact = groupBy(spellings, ({ words }) => words.join(''));
  const loose = groupBy(spellings, ({ words }) => looseKey(words));
  loose.delete('');
  const byWord = groupBy(
    spellings.flatMap((spelling) =>
      spelling.isAlias ? [] : spelling.words.map((word) => ({ word, spelling })),
    ),
    ({ word }) => word,
  );

  function byName(query: UnitQuery): UnitMatch | undefined {
    const find = (name: string): UnitMatch | undefined => closest(exact.get(nameWords(name).join('')), query);
    return find(query.name) ?? find(query.name.replace(RULES_VARIANT, ''));
  }

  /** Collectors write "Intercessors", "Warriors" for Necron Warriors and "Ork Boyz" for Boyz. */
  function byLooseName(query: UnitQuery): UnitMatch | undefined {
    const words = nameWords(query.name.replace(REMARK, ''));
    const factionWords = nameWords(query.faction?.name ?? '');
    const readings = [
      words,
      [...words, ...factionWords],
      words.filter((word) => !factionWords.includes(word)),
    ];
    const matches =
      words.length > 0
        ? readings.flatMap((reading) => closest(loose.get(looseKey(reading)), query) ?? [])
        : [];
    const match = matches.find(({ guessed }) => !guessed) ?? matches[0];
    return match && { unit: match.unit, guessed: match.guessed || REMARK.test(query.name) };
  }

  /** "Guilliman" and "Redemptor" are each part of just one name. */
  function byPartOfName({ name, system, faction }: UnitQuery): UnitMatch | undefined {
    const words = nameWords(name).filter((word) => !FILLER.has(word));
    const [unit, other] = new Set(
      (byWord.get(words[0]) ?? [])
        .filter(({ spelling }) => words.every((word) => spelling.words.includes(word)))
        .map(({ spelling }) => spelling.unit)
        .filter(
          (found) =>
            (system ?? found.system) === found.system && (!faction || found.factionId === homeOf(faction)),
        ),
    );
    return unit && !other ? { unit, guessed: true } : undefined;
  }

  return {
    ...catalogue,
    match(given) {
      const query = { ...given, name: given.name.slice(0, INPUT_LIMITS.nameLength) };
      const named = byName(query);
      const [linked] = (query.sourceIds ?? []).flatMap(
        (id) => catalogue.unit(bySourceId.get(id) ?? null) ?? [],
      );
      if (!linked || linked.system !== query.system)
        return named ?? byLooseName(query) ?? byPartOfName(query);
      // Factions can share an entry, so an id from abroad gives way to the same name at home.
      const isAtHome = ({ factionId }: CatalogUnit): boolean =>
        factionId === (query.faction && homeOf(query.faction));
      return named && isAtHome(named.unit) && !isAtHome(linked) ? named : { unit: linked, guessed: false };
    },
  };
}

export const unitMatcherPart = definePart(async () =>
  createUnitMatcher(...(await Promise.all([unitsPart.load(), sourceIdsPart.load()]))),
);
