import { fromMinor } from '@contract/money';
import type { Patch } from '@contract/records/codec';
import { fitProgress, NO_MODELS, type Progress, startingProgress } from '@contract/records/unit-progress';
import { STAGES, SYSTEMS, TAGS } from '@contract/vocabulary';

import type { CatalogBox } from '@/data/types';
import { type BoxItem, contentsOf, sharesOf } from '@/lib/catalogue/box-contents';
import { boxPrice } from '@/lib/catalogue/box-price';
import { type Catalogue, cataloguePart } from '@/lib/catalogue/catalogue';
import { factionsOf } from '@/lib/catalogue/factions';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';

import type { Random } from './random';
import type { Sample } from './sample';

const DAYS_COLLECTING = 730;
const FIRST_ARMIES = ['space-marines', 'necrons', 'stormcast-eternals', 'tyranids', 'skaven', 'death-guard'];
const LOCATIONS = [
  'Display cabinet',
  'Painting desk',
  'Carry case',
  'Loft, box 1',
  'Loft, box 2',
  'Club locker',
];

interface Bought {
  items: BoxItem[];
  box?: CatalogBox;
}

/** 6 armies at 200 units, 18 at 2,000, and every faction at 20,000. */
function armiesFor(size: number, catalogue: Catalogue, random: Random): string[] {
  const others = SYSTEMS.flatMap(factionsOf).filter(
    ({ id }) => !FIRST_ARMIES.includes(id) && catalogue.unitsOf(id).length >= 15,
  );
  return [...FIRST_ARMIES, ...sortBy(others, random.next).map(({ id }) => id)].slice(
    0,
    Math.ceil(Math.sqrt(size) * 0.4),
  );
}

/** Makes the function that gives a faction's next purchase: its starter box first, then mostly kits. */
function shopperFor(
  factionId: string,
  boxes: CatalogBox[],
  catalogue: Catalogue,
  random: Random,
): () => Bought {
  const kits = boxes.filter(({ kind }) => kind === 'kit');
  const sets = boxes.filter(({ kind, halves }) => kind !== 'kit' && halves.length === 0);
  let bought = 0;
  return () => {
    const shelf = bought++ === 0 || random.chance(0.06) ? sets : kits;
    if (shelf.length === 0 || (shelf === kits && random.chance(0.2))) {
      const unit = random.pick(catalogue.unitsOf(factionId));
      return { items: [{ unit, models: random.pick(unit.sizes).models }] };
    }
    const box = random.pick(shelf);
    return { box, items: contentsOf(box, catalogue) };
  };
}

/** Older units are further on, and some squads are split over two stages. */
function progressOf(models: number, age: number, { random, dayAgo }: Sample): Progress {
  const finished = random.chance(0.15 + (0.45 * age) / DAYS_COLLECTING);
  const status = finished
    ? 'finished'
    : random.pick(['unbuilt', 'unbuilt', 'unbuilt', 'built', 'built', 'primed', 'painting'] as const);
  const stages = { ...NO_MODELS, [status]: models };
  if (!finished && models > 2 && random.chance(0.45)) {
    const ahead = random.between(1, models - 1);
    stages[status] -= ahead;
    stages[random.pick([STAGES[STAGES.indexOf(status) + 1], 'finished'] as const)] += ahead;
  }
  const finish = { date: dayAgo(Math.floor(age * Math.sqrt(random.next()))), models: stages.finished };
  return fitProgress({ status, stages, finishes: [finish] }, models);
}

function rowsOf({ items, box }: Bought, sample: Sample): Patch<'ownedUnit'>[] {
  const { random, dayAgo, momentAgo } = sample;
  const age = random.between(0, DAYS_COLLECTING);
  const wished = items.length === 1 && random.chance(0.06);
  const price = box && random.chance(0.8) ? boxPrice(box, 'USD') : null;
  const shares = price && !price.estimate ? sharesOf(price.minor, items) : null;
  return items.map(({ unit, models }, index) => {
    const row = { ...ownedUnitFields(unit, models), boxId: box?.id, createdAt: momentAgo(age) };
    if (wished) return { ...row, ...startingProgress('wishlist', models) };
    return {
      ...row,
      ...progressOf(models, age, sample),
      acquiredOn: dayAgo(age),
      pricePaid: shares ? fromMinor(shares[index], 'USD') : undefined,
      tags: TAGS.filter(() => random.chance(0.06)),
      effort: random.chance(0.5) ? random.between(1, 5) : undefined,
      location: random.chance(0.75) ? random.pick(LOCATIONS) : undefined,
    };
  });
}

export async function seedUnits(sample: Sample): Promise<void> {
  const { store, size, random } = sample;
  const catalogue = await cataloguePart.load();
  const boxes = groupBy(catalogue.boxes, ({ lines }) => catalogue.unit(lines[0].unitId)?.factionId);
  const shoppers = armiesFor(size, catalogue, random).map((id) =>
    shopperFor(id, boxes.get(id) ?? [], catalogue, random),
  );
  const rows = shoppers.flatMap((shop) => rowsOf(shop(), sample));
  while (rows.length < size) {
    // The power favours the first armies, as collectors do.
    const shop = shoppers[Math.floor(random.next() ** 1.3 * shoppers.length)];
    rows.push(...rowsOf(shop(), sample));
  }
  await store.write((draft) => {
    rows.slice(0, size).forEach((row, index) => draft.put('ownedUnit', `sample-unit-${index + 1}`, row));
  });
}
