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
import { FILLER, indexSpellings, looseKey, type Spelling, type SpellingIndex } from './spellings';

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

const RULES_VARIANT = /\[legends\]|\(?scourge of \w+[:)]?|\bSoG\b|\(\d+ models?\)/gi;
const LOADOUT = / (with|w\/) .*/i;
const REMARK = /[(+[].*/;
const UNRELATED = 200;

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

function byName({ exact }: SpellingIndex, query: UnitQuery): UnitMatch | undefined {
  const find = (name: string): UnitMatch | undefined => closest(exact.get(nameWords(name).join('')), query);
  return find(query.name) ?? find(query.name.replace(RULES_VARIANT, ''));
}

/** Collectors write "Intercessors", "Warriors" for Necron Warriors and "Ork Boyz" for Boyz. */
function byLooseName({ loose }: SpellingIndex, query: UnitQuery): UnitMatch | undefined {
  const words = nameWords(query.name.replace(REMARK, ''));
  const factionWords = nameWords(query.faction?.name ?? '');
  const readings = [words, [...words, ...factionWords], words.filter((word) => !factionWords.includes(word))];
  const matches =
    words.length > 0 ? readings.flatMap((reading) => closest(loose.get(looseKey(reading)), query) ?? []) : [];
  const match = matches.find(({ guessed }) => !guessed) ?? matches[0];
  return match && { unit: match.unit, guessed: match.guessed || REMARK.test(query.name) };
}

/** "Guilliman" and "Redemptor" are each part of just one name. */
function byPartOfName(
  { byWord }: SpellingIndex,
  { name, system, faction }: UnitQuery,
): UnitMatch | undefined {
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

/** New datasheets often lengthen a name that we have: "Witch Aelves with Bladed Bucklers". */
function byNameWithin(
  { byWord }: SpellingIndex,
  name: string,
  home: string,
  fewestWords: number,
): CatalogUnit | undefined {
  const words = new Set(nameWords(name));
  const fitting = [...words]
    .flatMap((word) => (FILLER.has(word) ? [] : (byWord.get(word) ?? [])))
    .filter(({ spelling }) => spelling.unit.factionId === home)
    .filter(({ spelling }) => spelling.words.every((word) => words.has(word) || FILLER.has(word)));
  const [longest, next] = [...groupBy(fitting, ({ spelling }) => spelling.unit).values()].sort(
    (a, b) => b.length - a.length,
  );
  return longest?.length >= fewestWords && longest.length > (next?.length ?? 0)
    ? longest[0].spelling.unit
    : undefined;
}

/** Within one faction, a longer, shortened or mistyped name is still worth a guess. */
function byLikeness(index: SpellingIndex, given: UnitQuery): UnitMatch | undefined {
  if (!given.faction) return undefined;
  const home = homeOf(given.faction);
  const typed = given.name.replace(RULES_VARIANT, '').replace(LOADOUT, '').trim();
  const words = nameWords(typed);
  // Searching for typos is slow, and a name with several strange words is the owner's own.
  const isNear = typed.length > 3 && words.filter((word) => !index.byWord.has(word)).length <= 1;
  const found = isNear ? index.searchOf(home).find(typed) : [];
  // "Termies" is one slip from a word of Terrax-pattern Termite, but few own a legacy unit.
  const isLikely =
    found.length === 1 && !(found[0].legacy && words.length < nameWords(found[0].name).length / 2);
  const unit = isLikely ? found[0] : byNameWithin(index, given.name, home, words.length / 2);
  return unit && { unit, guessed: true };
}

function createUnitMatcher(catalogue: UnitCatalogue, bySourceId: ReadonlyMap<string, string>): UnitMatcher {
  const index = indexSpellings(catalogue);
  return {
    ...catalogue,
    match(given) {
      const query = { ...given, name: given.name.slice(0, INPUT_LIMITS.nameLength) };
      const named = byName(index, query);
      const [linked] = (query.sourceIds ?? []).flatMap(
        (id) => catalogue.unit(bySourceId.get(id) ?? null) ?? [],
      );
      const isAtHome = ({ factionId }: CatalogUnit): boolean =>
        factionId === (query.faction && homeOf(query.faction));
      if (!linked || linked.system !== query.system) {
        const whole = named ?? byLooseName(index, query);
        // A Death Guard "Rhino" is their Chaos Rhino sooner than another faction's Rhino.
        const isStranger = whole?.guessed && query.faction && !isAtHome(whole.unit);
        return whole && !isStranger
          ? whole
          : (byPartOfName(index, query) ?? whole ?? byLikeness(index, query));
      }
      // Factions can share an entry, so an id from abroad gives way to the same name at home.
      return named && isAtHome(named.unit) && !isAtHome(linked) ? named : { unit: linked, guessed: false };
    },
  };
}

export const unitMatcherPart = definePart(async () =>
  createUnitMatcher(...(await Promise.all([unitsPart.load(), sourceIdsPart.load()]))),
);
