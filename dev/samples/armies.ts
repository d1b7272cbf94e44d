import type { Saved } from '@contract/records/table';

import { catalogueLine, enlisted, listFields, type NewLine, ownedLines } from '@/lib/armies/edit-lines';
import { cataloguePoints } from '@/lib/armies/points';
import { type ArmyRules, armyRulesPart } from '@/lib/armies/rules';
import { LEADER_ROLES } from '@/lib/challenges/library';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';

import type { Random } from './random';
import type { Sample } from './sample';

const MOST_ARMIES = 100;
const MOST_LEADERS = 3;
const EPITHETS = [
  'Ashen',
  'Silent',
  'Gilded',
  'Ravenous',
  'Iron',
  'Crimson',
  'Hollow',
  'Winter',
  'Last',
  'Ember',
  'Pale',
];
const FORMATIONS = [
  'Spear',
  'Legion',
  'Host',
  'Tide',
  'Vigil',
  'Vanguard',
  'Crusade',
  'Watch',
  'Pact',
  'Muster',
];

/** Mostly what the collector owns, and a few units that are only planned. */
function recruitsFor(
  owned: Saved<'ownedUnit'>[],
  limit: number,
  rules: ArmyRules,
  random: Random,
): NewLine[] {
  const current = rules.unitsOf(owned[0].factionId).filter(({ legacy, unique }) => !legacy && !unique);
  const candidates = sortBy(owned, random.next).map((unit) =>
    current.length > 0 && random.chance(0.3)
      ? catalogueLine(random.pick(current))
      : ownedLines(unit, rules)[0],
  );
  const taken = new Set<string>();
  let points = 0;
  let leaders = 0;
  return candidates.filter((line) => {
    const unit = rules.unit(line.catalogUnitId);
    if (!unit || unit.points === 0 || (unit.unique && taken.has(unit.id))) return false;
    const cost = cataloguePoints(unit, line, 1);
    if (points + cost > limit || (LEADER_ROLES.includes(unit.role) && ++leaders > MOST_LEADERS)) return false;
    points += cost;
    return taken.add(unit.id);
  });
}

/** 4 armies at 200 units, which the free plan holds, and 100 from 2,000. */
export async function seedArmies({ store, size, random, momentAgo }: Sample): Promise<void> {
  const rules = await armyRulesPart.load();
  const collections = sortBy(
    groupBy(store.records.all('ownedUnit'), (unit) => unit.factionId).values(),
    (owned) => -owned.length,
  );
  const count = Math.min(MOST_ARMIES, size > 200 ? Math.floor(size / 20) : Math.ceil(size / 50));
  await store.write((draft) => {
    for (let index = 0; index < count; index++) {
      const id = `sample-army-${index + 1}`;
      const owned = collections[index % collections.length];
      const pointsLimit = index % 4 === 3 ? 1000 : 2000;
      let serial = 0;
      const lines = enlisted(
        [],
        recruitsFor(owned, pointsLimit, rules, random),
        rules,
        () => `${id}-${++serial}`,
      );
      draft.put('army', id, {
        name: `${EPITHETS[index % EPITHETS.length]} ${FORMATIONS[index % FORMATIONS.length]}`,
        system: owned[0].system,
        factionId: owned[0].factionId,
        pointsLimit,
        createdAt: momentAgo(random.between(0, 365)),
        ...listFields(lines),
      });
    }
  });
}
