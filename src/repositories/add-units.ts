import { fromMinor, toMinor } from '@contract/money';
import type { Patch } from '@contract/records/codec';
import type { Fields, Saved } from '@contract/records/table';
import { startingProgress } from '@contract/records/unit-progress';
import type { Currency, SpendSource, Status } from '@contract/vocabulary';

import type { CatalogBox } from '@/data/types';
import type { Draft } from '@/db/draft';
import { draftDay, readSettings } from '@/db/read-settings';
import { type BoxItem, sharesOf } from '@/lib/catalogue/box-contents';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';
import { acquisitionDay, type Arrival } from '@/lib/collection/acquisition';
import { repriced } from '@/lib/collection/prices';
import { groupBy } from '@/lib/lists/group-by';
import { totalsBy } from '@/lib/lists/totals-by';

import { commit, type Committed, type Workspace } from './commit';

/**
 * `ownedUnitFields` makes one from the catalogue; with no `catalogUnitId` it is a unit of the owner's own.
 * Unless it says otherwise it is Unbuilt, acquired long ago and in the user's currency.
 */
export type NewUnit = Pick<Fields<'ownedUnit'>, 'name' | 'system' | 'factionId' | 'role' | 'models'> &
  Patch<'ownedUnit'>;

export interface Purchase {
  amount: number;
  currency: Currency;
  /** Whether it also goes into the spending log, as one entry. */
  logSpending: boolean;
  source?: SpendSource | null;
}

export interface BoxOptions {
  status?: Status;
  /** Null is "long ago". Left out, `acquisitionDay` decides. */
  acquiredOn?: string | null;
  purchase?: Purchase | null;
  /** A code, as `readBarcode` gives it, to remember this box for. */
  barcode?: string | null;
}

function keptFromWish(wish: Saved<'ownedUnit'>, unit: NewUnit): Patch<'ownedUnit'> {
  const { listPrice, pricePaid, currency } = repriced(wish, unit.currency ?? wish.currency, 'convert');
  return {
    subFactionId: unit.subFactionId ?? wish.subFactionId,
    listPrice: unit.listPrice ?? listPrice,
    pricePaid: unit.pricePaid ?? pricePaid,
    currency,
  };
}

/**
 * Makes one row for each unit and returns their ids. Where a unit is on the wishlist, that row becomes the
 * owned one; a wish for more copies than arrive stays, for the rest.
 */
export function draftUnits(draft: Draft, units: readonly NewUnit[]): string[] {
  const { currency } = readSettings(draft.before);
  const wishes = groupBy(
    draft.before
      .where('ownedUnit', 'status', 'wishlist')
      .filter(({ id }) => draft.get('ownedUnit', id)?.status === 'wishlist'),
    (wish) => wish.catalogUnitId,
  );

  return units.map((unit) => {
    const { status = 'unbuilt', quantity = 1, acquiredOn = null, models, catalogUnitId } = unit;
    const fields = { currency, acquiredOn, ...startingProgress(status, models), ...unit, status, quantity };
    const open = (status !== 'wishlist' && catalogUnitId && wishes.get(catalogUnitId)) || [];
    if (open.length === 0) return draft.create('ownedUnit', fields);

    const wish = draft.require('ownedUnit', open[0].id);
    if (wish.quantity > quantity && wish.models > models) {
      draft.update('ownedUnit', wish.id, {
        quantity: wish.quantity - quantity,
        models: wish.models - models,
      });
      return draft.create('ownedUnit', fields);
    }
    open.shift();
    draft.update('ownedUnit', wish.id, { ...fields, ...keptFromWish(wish, unit) });
    return wish.id;
  });
}

function arrivalDay(draft: Draft, { status, acquiredOn }: Arrival, purchase: Purchase | null): string | null {
  const arrival = { status, acquiredOn, logSpending: purchase?.logSpending };
  return acquisitionDay(arrival, draft.before.all('ownedUnit'), draftDay(draft));
}

function draftSpending(
  draft: Draft,
  purchase: Purchase | null,
  acquiredOn: string | null,
  bought: Patch<'spendEntry'>,
): void {
  if (!purchase?.logSpending) return;
  const { amount, currency, source } = purchase;
  draft.create('spendEntry', { date: acquiredOn ?? draftDay(draft), amount, currency, source, ...bought });
}

/** One row for each item: `contentsOf` the box or of one half, or contents that the user has corrected. */
export function draftBox(
  draft: Draft,
  box: CatalogBox,
  items: readonly BoxItem[],
  { purchase = null, barcode, ...arrival }: BoxOptions = {},
): string[] {
  const acquiredOn = arrivalDay(draft, arrival, purchase);
  const shares = purchase ? sharesOf(toMinor(purchase.amount, purchase.currency), items) : [];
  const ids = draftUnits(
    draft,
    items.map(({ unit, models }, index) => ({
      ...ownedUnitFields(unit, models),
      status: arrival.status,
      acquiredOn,
      boxId: box.id,
      ...(purchase && {
        pricePaid: fromMinor(shares[index], purchase.currency),
        currency: purchase.currency,
      }),
    })),
  );
  const byFaction = totalsBy(shares.map((share, index) => [items[index].unit.factionId, share]));
  draftSpending(draft, purchase, acquiredOn, {
    title: box.name,
    factionShares: Array.from(byFaction, ([factionId, weight]) => ({ factionId, weight })),
    boxId: box.id,
    unitId: ids.length === 1 ? ids[0] : null,
  });
  if (barcode) draft.put('taughtBarcode', barcode, { boxId: box.id });
  return ids;
}

export function addUnit(
  workspace: Workspace,
  unit: NewUnit,
  purchase: Purchase | null = null,
): Promise<Committed<string>> {
  return commit(workspace, (draft) => {
    const paid = purchase && { pricePaid: purchase.amount, currency: purchase.currency };
    const acquiredOn = arrivalDay(draft, unit, purchase);
    // The faction keeps its spending once the unit is sold and deleted.
    const factionShares = [{ factionId: unit.factionId, weight: 1 }];
    const [unitId] = draftUnits(draft, [{ ...unit, ...paid, acquiredOn }]);
    draftSpending(draft, purchase, acquiredOn, { title: unit.name, unitId, factionShares });
    return unitId;
  });
}

export function addBox(
  workspace: Workspace,
  box: CatalogBox,
  items: readonly BoxItem[],
  options: BoxOptions = {},
): Promise<Committed<string[]>> {
  return commit(workspace, (draft) => draftBox(draft, box, items, options));
}
