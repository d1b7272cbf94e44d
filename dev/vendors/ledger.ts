import { addMonths } from 'date-fns/addMonths';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type OfferId, OFFERS } from '@contract/api/offers';
import type { Vendor } from '@contract/api/vendors';

const MONTHS_PAID = { monthly: 1, yearly: 12, lifetime: null };

/** A purchase as the local stores know it. Tests change one to play out a renewal, a lapse or a refund. */
export interface Sale {
  id: string;
  store: Vendor;
  offerId: OfferId;
  accountId?: string;
  boughtAt: number;
  expiresAt?: number;
  /** The end of a grace period after a failed payment. */
  graceEndsAt?: number;
  refundedAt?: number;
  isTest?: boolean;
  acknowledged?: boolean;
  replaces?: string;
}

export type Order = Pick<Sale, 'store' | 'offerId'> & Partial<Sale>;

export function isRunning({ refundedAt, graceEndsAt, expiresAt }: Sale): boolean {
  return !refundedAt && (graceEndsAt ?? expiresAt ?? Infinity) > Date.now();
}

/** Both local stores' sales. With a file, they outlast the process, as the dev database does. */
export class Ledger {
  readonly sales: Sale[];
  /** While set, both stores answer 503. */
  isDown = false;
  private readonly file: string | undefined;

  constructor(file?: string) {
    this.file = file;
    this.sales = file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  }

  sell(order: Order): Sale {
    const months = MONTHS_PAID[OFFERS[order.offerId].source];
    const expiresAt = months ? addMonths(Date.now(), months).getTime() : undefined;
    const sale = { id: crypto.randomUUID(), boughtAt: Date.now(), expiresAt, ...order };
    this.sales.push(sale);
    if (this.file) {
      mkdirSync(path.dirname(this.file), { recursive: true });
      writeFileSync(this.file, JSON.stringify(this.sales));
    }
    return sale;
  }

  find(store: Vendor, id: string): Sale | undefined {
    return this.sales.find((sale) => sale.store === store && sale.id === id);
  }

  runningFor(accountId: string): Sale[] {
    return this.sales.filter((sale) => sale.accountId === accountId && isRunning(sale));
  }
}
