import type { OfferId } from '@contract/api/offers';
import type { Receipt } from '@contract/api/receipts.schema';
import type { Vendor } from '@contract/api/vendors';

export interface Offer {
  id: OfferId;
  store: Vendor;
  /** As the store words it for this buyer, such as "£2.99". */
  price: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; receipt: Receipt }
  /** `pending` waits on someone else, such as a parent or a bank. */
  | { status: 'cancelled' | 'refused' | 'pending' };

/** An app store's billing. It only hands over receipts: the tier comes from the API, which verifies them. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(id: OfferId): Promise<PurchaseOutcome>;
  /** Asks the store for the buyer's purchases, which may prompt them to sign in to it. */
  restore(): Promise<Receipt[]>;
  /** The best purchase in force that the device knows of, without any prompt. */
  entitlement(): Promise<Receipt | null>;
}

/** What an entry point hands to the app. The account's id goes to the store with each purchase. A guest only sees offers. */
export type BillingAdapter = (accountId: string | null) => Billing;
