import type { OfferId } from '@contract/api/offers';
import type { Receipt } from '@contract/api/receipts.schema';

import { ApiError } from '../http/api-error';

export interface PurchaseRef {
  /** The same through every renewal: Apple's original transaction id, or Google's purchase token. */
  id: string;
  offerId: OfferId;
  /** Made in Apple's sandbox or by a Play licence tester, for no money. */
  isTest: boolean;
}

export interface Purchase extends PurchaseRef {
  /** The account that the app named when buying. */
  accountId?: string;
  /** Known for a one-time purchase. */
  boughtAt?: Date;
  inForce: boolean;
  expiresAt: Date | null;
  /** The id of the purchase that this one took the place of. */
  replaces?: string;
  /** Present while the store still waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<unknown>;
}

export interface Store {
  /** Which purchase a receipt is for. It may have been refunded since, so only `lookUp` grants anything. */
  identify(receipt: Receipt): Promise<PurchaseRef>;
  /** The purchase as it stands now, or null if the store does not know it. */
  lookUp(ref: PurchaseRef): Promise<Purchase | null>;
}

export function receiptRefused(cause?: unknown): ApiError {
  return new ApiError('receipt-refused', 'The store did not confirm this purchase.', { cause });
}
