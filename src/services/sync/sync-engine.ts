import { millisecondsInHour } from 'date-fns/constants';

import type { PullAnswer } from '@contract/api/sync.schema';
import type { Envelope } from '@contract/envelope';
import type { Refusal, Tier } from '@contract/tiers';
import { usageKey, usageOf } from '@contract/usage';

import { MOVED_IN_NOTE } from '@/db/move-space';
import { purgeExpired } from '@/db/purge-expired';
import type { IndexedRecord } from '@/db/record-index';
import type { RecordStore } from '@/db/record-store';
import { groupBy } from '@/lib/lists/group-by';

import { hasCode } from '../api/api-error';
import type { Api } from '../api/client';
import { pullRecords, pushRecords } from '../api/sync-calls';
import { batchesOf, isOversized } from './batches';
import { hasUnrepairedDamage, OvertakenError, startAfresh } from './cursor';
import { type Exchange, withExchanges } from './exchanges';
import { settlePull, settlePush, settleRefusal } from './settle';
import { shareTimeZone } from './time-zone';

export interface SyncOptions {
  store: RecordStore;
  api: Api;
  timeZone?: () => string | null;
  /** This device's socket, which need not be told of its own pushes. */
  socketId?: () => string | undefined;
  /** Every answer names the tier that the server holds for the user. */
  onTier?: (tier: Tier) => void;
  /** Called once for each way in which the plan has no room, with the number of records refused in any way. */
  onRefusal?: (refusal: Refusal, count: number) => void;
}

/** Brings one account's space and the server into step. When to do so is left to `startSyncLoop`. */
export class SyncEngine {
  private readonly options: SyncOptions;
  private readonly store: RecordStore;
  private readonly announced = new Set<string>();
  private tier: Tier | undefined;
  private isBehind = true;
  private roomAtLastRetry: string | undefined;
  private purgedAt = 0;

  constructor(options: SyncOptions) {
    this.options = options;
    this.store = options.store;
  }

  get hasWork(): boolean {
    return (
      this.isBehind || this.store.records.unsettled().waiting.length > 0 || hasUnrepairedDamage(this.store)
    );
  }

  /** Makes the next pass pull. A pass that only pushes learns from the answer whether it needs to. */
  expectChanges(): void {
    this.isBehind = true;
  }

  /** Makes the next pass offer the refused records again. */
  retryRefused(): void {
    this.roomAtLastRetry = undefined;
  }

  /** One pass, of which only one may run at a time. If it fails, whatever was not acknowledged is still queued. */
  async sync(): Promise<void> {
    let hasStartedAfresh = false;
    for (;;) {
      try {
        return await this.pass();
      } catch (error) {
        this.isBehind = true;
        if (error instanceof OvertakenError) continue;
        if (!hasCode(error, 'unknown-cursor') || hasStartedAfresh) throw error;
        hasStartedAfresh = true;
        await startAfresh(this.store);
      }
    }
  }

  private async pass(): Promise<void> {
    const { store } = this;
    await store.readRest();
    if (hasUnrepairedDamage(store)) {
      this.isBehind = true;
      await startAfresh(store);
    }
    await this.catchUp();
    this.announce(await this.push(store.records.unsettled().waiting));
    if (store.note(MOVED_IN_NOTE)) await store.rewrite([], { [MOVED_IN_NOTE]: undefined });
    await this.catchUp();
    await this.offerRefused();
  }

  private async catchUp(): Promise<void> {
    const { api, store, timeZone } = this.options;
    if (!this.isBehind) return;
    const { serverTime } = await withExchanges(store, async (exchange) => {
      for (;;) {
        this.isBehind = false;
        const answer = await exchange((since) => pullRecords(api, since), settlePull);
        this.hear(answer);
        if (!answer.more) return answer;
      }
    });

    const zone = timeZone?.();
    if (zone) await shareTimeZone(store, zone);
    if (serverTime - this.purgedAt < millisecondsInHour) return;
    await purgeExpired(store, serverTime);
    this.purgedAt = serverTime;
  }

  private push(records: readonly IndexedRecord[]): Promise<Refusal[]> {
    return withExchanges(this.store, async (exchange) => {
      const refusals: Refusal[] = [];
      for (const batch of batchesOf(records)) refusals.push(...(await this.pushBatch(exchange, batch)));
      return refusals;
    });
  }

  private async pushBatch(exchange: Exchange, records: Envelope[]): Promise<Refusal[]> {
    const { api, store, socketId } = this.options;
    if (isOversized(records)) return this.isolateFault(exchange, records, 'It is too large to sync');
    const route = store.note(MOVED_IN_NOTE) ? 'upload' : 'push';
    try {
      const answer = await exchange(
        (since) => pushRecords(api, route, { since, records, socketId: socketId?.() }),
        (answered) => settlePush(records, answered),
      );
      this.hear(answer);
      return answer.refused.map(({ refusal }) => refusal);
    } catch (error) {
      if (!hasCode(error, 'bad-request', 'too-large')) throw error;
      return this.isolateFault(exchange, records, error.message);
    }
  }

  /** Halves a batch that was turned down whole, until only the record at fault is left out. */
  private async isolateFault(exchange: Exchange, records: Envelope[], fault: string): Promise<Refusal[]> {
    if (records.length === 1) {
      await this.store.rewrite([settleRefusal(records[0], { fault })]);
      return [];
    }
    const half = Math.ceil(records.length / 2);
    return [
      ...(await this.pushBatch(exchange, records.slice(0, half))),
      ...(await this.pushBatch(exchange, records.slice(half))),
    ];
  }

  private async offerRefused(): Promise<void> {
    while (this.store.records.unsettled().refused.length > 0) {
      const room = this.describeRoom();
      if (room === this.roomAtLastRetry) return;
      await this.push(this.store.records.unsettled().refused);
      this.roomAtLastRetry = room;
    }
  }

  /** The tier and what the synced records take of it. Until that changes, a refusal would only be repeated. */
  private describeRoom(): string {
    const taken: Record<string, number> = {};
    for (const { envelope, mark } of this.store.records.everything()) {
      const usage = mark === 'refused' ? null : usageOf(envelope);
      if (usage) taken[usageKey(usage)] = (taken[usageKey(usage)] ?? 0) + usage.amount;
    }
    return JSON.stringify([this.tier, taken, this.store.records.unsettled().refused.length]);
  }

  private hear({ tier, more }: PullAnswer): void {
    this.tier = tier;
    this.isBehind ||= more;
    this.options.onTier?.(tier);
  }

  /** Of several new refusals, only the one that holds back the most records is told. */
  private announce(refusals: Refusal[]): void {
    const news = [...groupBy(refusals, (refusal) => JSON.stringify([this.tier, refusal]))]
      .filter(([key]) => !this.announced.has(key))
      .sort(([, a], [, b]) => b.length - a.length);
    for (const [key] of news) this.announced.add(key);
    const widest = news.at(0)?.[1];
    if (widest) this.options.onRefusal?.(widest[0], refusals.length);
  }
}
