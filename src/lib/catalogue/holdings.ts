import type { Fields } from '@contract/records/table';

import type { CatalogBox } from '@/data/types';
import { sumBy } from '@/lib/lists/sum-by';
import { formatCount, joinFacts } from '@/lib/text/counted';

import { type CatalogueEntry, isBox } from './catalogue-search';

type HeldUnit = Pick<Fields<'ownedUnit'>, 'status' | 'quantity' | 'stages' | 'boxId'>;

/** The user's rows of one catalogue unit. */
export type HoldingsOf = (catalogUnitId: string) => readonly HeldUnit[];

function isOwned({ status }: HeldUnit): boolean {
  return status !== 'wishlist';
}

function describeUnits(rows: readonly HeldUnit[]): string {
  const copies = sumBy(rows.filter(isOwned), (row) => row.quantity);
  const unbuilt = sumBy(rows, (row) => row.stages.unbuilt);
  if (copies === 0) return rows.length > 0 ? 'On your wishlist' : '';
  return joinFacts(`You own ${formatCount(copies)}`, unbuilt > 0 && `${formatCount(unbuilt)} unbuilt`);
}

function describeBox({ id, lines }: CatalogBox, holdingsOf: HoldingsOf): string {
  const byLine = lines.map(({ unitId }) => holdingsOf(unitId));
  if (lines.length === 1) return describeUnits(byLine[0]);
  const rows = byLine.flat();
  const ownedLines = byLine.filter((held) => held.some(isOwned)).length;
  const unbuilt = sumBy(rows, (row) => row.stages.unbuilt);
  if (ownedLines === 0) return rows.some(({ boxId }) => boxId === id) ? 'On your wishlist' : '';
  const share = ownedLines === lines.length ? `all ${lines.length}` : `${ownedLines} of its ${lines.length}`;
  return joinFacts(`You own ${share} units`, unbuilt > 0 && `${formatCount(unbuilt)} unbuilt`);
}

/** The answer to "do I have this already?", such as "You own 2 · 10 unbuilt". Blank means no. */
export function describeHoldings(entry: CatalogueEntry, holdingsOf: HoldingsOf): string {
  return isBox(entry) ? describeBox(entry, holdingsOf) : describeUnits(holdingsOf(entry.id));
}
