import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Exported } from '@contract/api/export.schema';
import type { Vendor } from '@contract/api/vendors';
import type { Envelope } from '@contract/envelope';
import type { Tier } from '@contract/tiers';

import type { IdentityProvider } from './auth/identity-provider';
import type { Database } from './db/database';
import type { Work } from './db/transact';
import type { Live } from './live/live';
import type { Store } from './receipts/store';
import type { Settings } from './settings';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Context {
  settings: Settings;
  db: Database;
  log: FastifyBaseLogger;
  live: Live;
  providers: Partial<Record<Vendor, IdentityProvider>>;
  stores: Partial<Record<Vendor, Store>>;
  resources: readonly Resource[];
}

export interface RecordsWrite extends Work {
  userId: string;
  tier: Tier;
  /** Only what really changed, so a repeated push brings none. An expired deletion arrives as a tombstone. */
  changes: readonly { before: Envelope | undefined; after: Envelope }[];
}

/** One folder of the server. Both write hooks run inside the transaction, with the user's row locked. */
export interface Resource {
  /** A route needs a signed-in user unless it has `config: { open: true }`. */
  routes?(app: Api, context: Context): void | Promise<void>;
  /** Runs once the records are stored. Throwing fails the whole push. */
  onRecordsWritten?(write: RecordsWrite, context: Context): Promise<void>;
  /** Runs before the user's row goes, and with it every row that references it. */
  onAccountDelete?(deletion: Work & { userId: string }, context: Context): Promise<void>;
  /** Adds the fields that only the server holds to a user's export. */
  completeExport?(exported: Exported, userId: string, context: Context): Promise<void>;
  /** Runs at start and hourly in every process, so it must be safe to run twice at once. */
  housekeep?(context: Context, stopping: AbortSignal): Promise<void>;
}
