import { TierError } from '@contract/tiers';

import { commit } from '@/repositories/commit';
import { ApiError, isSessionEnd } from '@/services/api/api-error';
import { sessionApi } from '@/services/session/link-account';
import type { Session } from '@/services/session/session';
import { SyncEngine } from '@/services/sync/sync-engine';

import { openSession } from '../support/device-session';
import { MemoryAsyncStorage } from '../support/memory-async-storage';
import type { Edit } from './model';

const EXPECTED_FAILURES = ['unreachable', 'unavailable', 'signed-out'];

function newestStampOf(stored) {
  const { cells = {}, deletedAt = 0 } = stored?.envelope ?? {};
  return Math.max(deletedAt, ...Object.values(cells).map(([stamp]) => stamp));
}

/** A phone: the app's own session, store and sync engine over AsyncStorage's interface. */
export class Device {
  readonly disk = new MemoryAsyncStorage();
  /** They count towards whichever account signs in here next. */
  readonly guestEdits: Edit[] = [];
  clockError = 0;
  isOnline = true;
  session: Session;
  private engine: SyncEngine | undefined;
  private engineToken: string | undefined;
  private made = 0;

  constructor(
    readonly name: string,
    private readonly apiUrl: string,
    private readonly adapterFor: (device: Device) => unknown,
  ) {}

  get state() {
    return this.session.state.getState();
  }

  get isKilled() {
    return this.disk.writesBeforeKill < 0;
  }

  get api() {
    const api = sessionApi(this.session, this.state.token);
    api.defaults.adapter = this.adapterFor(this);
    return api;
  }

  async start() {
    this.disk.writesBeforeKill = Infinity;
    this.engineToken = undefined;
    this.session = await openSession(this.disk, {
      apiUrl: this.apiUrl,
      clock: () => Date.now() + this.clockError,
      newId: () => `${this.name}-${++this.made}`,
    });
  }

  /** Resolves to whether the pass got through. Without `hasNews` it pulls only if the engine finds that it must. */
  async sync(hasNews: boolean) {
    const { store, token } = this.state;
    if (token !== this.engineToken) {
      const onTier = (tier) => this.session.replaceUser({ ...this.state.user, tier }).catch(() => undefined);
      this.engine = new SyncEngine({ store, api: this.api, onTier });
      this.engineToken = token;
    }
    if (hasNews) this.engine.expectChanges();
    try {
      await this.engine.sync();
      return true;
    } catch (error) {
      if (!(error instanceof ApiError && EXPECTED_FAILURES.includes(error.code))) throw error;
      if (isSessionEnd(error.code)) await this.session.end(token, error.code);
      return false;
    }
  }

  /** Saves a change as a screen would. Resolves to null when the plan does not allow it. */
  async edit({ change, allowance, ...effect }): Promise<Edit | null> {
    const { store, user } = this.state;
    try {
      const { result: stamped } = await commit(
        { store, tier: user?.tier ?? 'free' },
        (draft) => {
          change(draft);
          const { type, id } = draft.changes[0].after;
          return {
            type,
            id,
            stamp: Math.max(store.now(), newestStampOf(store.records.stored(type, id)) + 1),
          };
        },
        allowance,
      );
      const { type, id, stamp } = stamped;
      if (newestStampOf(store.records.stored(type, id)) !== stamp)
        throw new Error(`${type}/${id} got the wrong stamp`);
      return { key: `${type}/${id}`, stamp, ...effect };
    } catch (error) {
      if (error instanceof TierError) return null;
      throw error;
    }
  }
}
