import { fromMinor } from '@contract/money';
import type { Patch } from '@contract/records/codec';
import { LIMITS } from '@contract/tiers';
import type { SpendSource } from '@contract/vocabulary';

import { boxPrice } from '@/lib/catalogue/box-price';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import { monthOf } from '@/lib/dates/days';
import { monthsUpTo, shiftMonth } from '@/lib/dates/months';
import { groupBy } from '@/lib/lists/group-by';
import { ledgerOf, summarise } from '@/lib/spending/ledger';

import type { Sample } from './sample';

const SOURCES: SpendSource[] = [
  'local store',
  'local store',
  'local store',
  'local store',
  'publisher',
  'publisher',
  'publisher',
  'auction site',
  'trade',
  'other',
];
/** A collection of this size or more gets an entry for each unit row, by buying its boxes again. */
const LONG_LOG_FROM = 1_000;
const BUDGET_MONTHS = 8;

/** A sample that fits the Free plan holds nothing that needs another. */
function fitsFree(size: number): boolean {
  return size <= LIMITS.units.free;
}

/** One purchase for each box that was bought, at a price that the catalogue publishes. */
async function purchasesOf({ store, size, random }: Sample): Promise<Patch<'spendEntry'>[]> {
  const catalogue = await cataloguePart.load();
  const paidFor = store.records.all('ownedUnit').filter(({ pricePaid }) => pricePaid !== null);
  return [...groupBy(paidFor, ({ boxId, acquiredOn }) => `${boxId} ${acquiredOn}`).values()].flatMap(
    (units) => {
      const [{ id, boxId, acquiredOn, factionId }] = units;
      const box = catalogue.box(boxId);
      const currency = random.chance(0.85) ? 'USD' : random.pick(['GBP', 'EUR'] as const);
      const price = box && boxPrice(box, currency);
      if (!price || price.estimate || !acquiredOn) return [];
      return {
        title: box.name,
        date: acquiredOn,
        amount: fromMinor(price.minor, currency),
        currency,
        source: fitsFree(size) ? null : random.pick(SOURCES),
        unitId: units.length === 1 ? id : null,
        boxId,
        factionShares: [{ factionId, weight: 1 }],
      };
    },
  );
}

export async function seedSpending(sample: Sample): Promise<void> {
  const { store, size, random, dayAgo } = sample;
  const purchases = await purchasesOf(sample);
  if (purchases.length === 0) return;
  const repeats = Array.from({ length: size >= LONG_LOG_FROM ? size - purchases.length : 0 }, () => ({
    ...random.pick(purchases),
    unitId: null,
    date: dayAgo(random.between(0, 5 * 365)),
  }));
  await store.write((draft) => {
    [...purchases, ...repeats].forEach((entry, index) =>
      draft.put('spendEntry', `sample-purchase-${index + 1}`, entry),
    );
  });

  if (fitsFree(size)) return;
  const { monthlyAverage } = summarise(ledgerOf(store.records.all('spendEntry'), 'USD'), dayAgo(0));
  const limit = Math.ceil(fromMinor(monthlyAverage, 'USD') / 50) * 50;
  await store.write((draft) => {
    for (const month of monthsUpTo(shiftMonth(monthOf(dayAgo(0)), 1), BUDGET_MONTHS))
      draft.put('budgetGoal', month, { month, limit, currency: 'USD' });
  });
}
