import type { Fields } from '@contract/records/table';

import type { CatalogBox } from '@/data/types';
import { isOwned } from '@/lib/collection/shown-unit';
import { sumBy } from '@/lib/lists/sum-by';
import { formatCount, joinFacts } from '@/lib/text/counted';

import { buildsOf } from './catalogue';
import { type CatalogueEntry, isBox } from './catalogue-search';

type HeldUnit = Pick<Fields<'ownedUnit'>, 'status' | 'quantity' | 'stages' | 'boxId'>;

/** The user's rows of one catalogue unit. */
export type HoldingsOf = (catalogUnitId: string) => readonly HeldUnit[];

function describeCopies(copies: number, rows: readonly HeldUnit[]): string {
  const unbuilt = sumBy(rows, (row) => row.stages.unbuilt);
  if (copies === 0) return rows.length > 0 ? 'On your wishlist' : '';
  return joinFacts(`You own ${formatCount(copies)}`, unbuilt > 0 && `${formatCount(unbuilt)} unbuilt`);
}

export function describeUnits(rows: readonly HeldUnit[]): string {
  return describeCopies(
    sumBy(rows.filter(isOwned), (row) => row.quantity),
    rows,
  );
}

/** How many times the whole box was added or, failing that, how many of its units the user has from anywhere. */
function describeBox({ id, lines }: CatalogBox, holdingsOf: HoldingsOf): string {
  const byLine = lines.map((line) =>
    buildsOf(line).flatMap((unitId) =>
      holdingsOf(unitId).filter(({ boxId }) => unitId === line.unitId || boxId === id),
    ),
  );
  if (lines.length === 1) return describeUnits(byLine[0]);

  const fromBox = byLine.map((rows) => rows.filter(({ boxId }) => boxId === id));
  const boxes = Math.min(...fromBox.map((rows) => rows.filter(isOwned).length));
  const ownedLines = byLine.filter((rows) => rows.some(isOwned)).length;
  if (boxes > 0 || ownedLines === 0) return describeCopies(boxes, fromBox.flat());
  return `You own ${ownedLines === lines.length ? 'each' : ownedLines} of its ${lines.length} units`;
}

/** The answer to "do I have this already?", such as "You own 2 · 10 unbuilt". Blank means no. */
export function describeHoldings(entry: CatalogueEntry, holdingsOf: HoldingsOf): string {
  return isBox(entry) ? describeBox(entry, holdingsOf) : describeUnits(holdingsOf(entry.id));
}
