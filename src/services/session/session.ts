import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '@contract/api/account.schema';
import type { SignedIn } from '@contract/api/auth.schema';
import type { SessionEnd } from '@contract/api/events';

import { moveSpace } from '@/db/move-space';
import { RecordStore, type StoreOptions } from '@/db/record-store';
import { GUEST_SPACE, spaceKeys } from '@/db/space-keys';
import { createSerialQueue } from '@/lib/async/serial-queue';
import type { Writes } from '@/platform/key-value';
import type { TokenStore } from '@/platform/token-store';

import { accountEntry, accountKey, type HeldAccount, readHeldAccounts } from './held-accounts';
import { UNLINKED } from './link-state';
import { lastAccountOf, parseSession, readSession, SESSION_KEY, sessionWrite } from './saved-session';

/** Files that belong to a space but live outside its records, such as photo bytes. Both calls may be repeated. */
export interface SpaceFiles {
  /** Runs before the records move, and leaves `from` as it is in case they never do. */
  copy(from: string, to: string): Promise<void>;
  erase(space: string): Promise<void>;
}

export interface SessionOptions extends Omit<StoreOptions, 'space'> {
  apiUrl: string;
  tokens: TokenStore;
  files: readonly SpaceFiles[];
  /** In hex. */
  sha256: (text: string) => Promise<string>;
}

export interface SessionState {
  /** False until the user has chosen a way in on Welcome. */
  hasEntered: boolean;
  /** Null for a guest. */
  user: User | null;
  token: string | null;
  /** The account's records, or else the guest's. */
  store: RecordStore;
  /** Why the server ended the last session, for Welcome to say. */
  ended: SessionEnd | null;
}

/** A token is filed under its user, so no kill can leave it paired with another account's records. */
export function tokenKey(userId: string): string {
  return `sprueborn.token.${userId}`;
}

async function loadState(options: SessionOptions, open?: RecordStore): Promise<SessionState> {
  const saved = await readSession(options.storage);
  // A keychain that was not carried over to a new phone asks for a new sign-in, as a 401 does.
  const token =
    saved.kind === 'account' ? await options.tokens.read(tokenKey(saved.user.id)).catch(() => null) : null;
  const user = saved.kind === 'account' && token ? saved.user : null;
  const space = user?.id ?? GUEST_SPACE;
  const store = open?.space === space ? open : await RecordStore.open({ ...options, space });
  const hasEntered = saved.kind === 'guest' || user !== null;
  const ended = saved.kind === 'nobody' ? (saved.ended ?? null) : 'signed-out';
  return { hasEntered, user, token, store, ended: hasEntered ? null : ended };
}

/** Who is using the app, and which space is open. Each change goes to the disk first, and every tab follows it. */
export class Session {
  readonly state: StoreApi<SessionState>;
  readonly linkState = createStore(() => UNLINKED);
  readonly apiUrl: string;
  private readonly options: SessionOptions;
  private readonly enqueue = createSerialQueue();
  private readonly stopWatching: () => void;

  private constructor(options: SessionOptions, initial: SessionState) {
    this.options = options;
    this.apiUrl = options.apiUrl;
    this.state = createStore(() => initial);
    this.stopWatching = options.storage.watch((keys) => {
      // A tab that fails to follow keeps its own space and token, which still belong together.
      if (keys.includes(SESSION_KEY)) this.enqueue(() => this.follow()).catch(() => undefined);
    });
  }

  static async open(options: SessionOptions): Promise<Session> {
    return new Session(options, await loadState(options));
  }

  close(): void {
    this.stopWatching();
    this.state.getState().store.close();
  }

  continueAsGuest(): Promise<void> {
    return this.enqueue(async () => {
      await this.options.storage.update([], () => sessionWrite({ kind: 'guest' }));
      await this.follow();
    });
  }

  /** Opens the account's space. The guest's records move into it in the same write that signs the user in. */
  signIn({ token, user }: SignedIn, identity?: string): Promise<void> {
    return this.enqueue(async () => {
      const tokenHash = await this.options.sha256(token);
      const held = accountEntry({ space: user.id, identity, tokenHash, signedOut: false });
      await this.options.tokens.write(tokenKey(user.id), token);
      const store = await RecordStore.open({ ...this.options, space: user.id });
      try {
        if (identity) await this.adoptSpaces(identity, store);
        await this.move(GUEST_SPACE, store, sessionWrite({ kind: 'account', user }).set(...held));
      } catch (error) {
        store.close();
        throw error;
      }
      await this.follow(store);
    });
  }

  /** Takes a fresh copy of the signed-in user, as after a purchase. Anyone else's is ignored. */
  replaceUser(user: User): Promise<void> {
    return this.enqueue(async () => {
      if (dequal(user, this.state.getState().user)) return;
      await this.options.storage.update([SESSION_KEY], ([text]) => {
        const saved = parseSession(text);
        return saved.kind === 'account' && saved.user.id === user.id
          ? sessionWrite({ ...saved, user })
          : new Map();
      });
      await this.follow();
    });
  }

  /**
   * Returns to Welcome, by the user's choice or for the server's reason. Only a deleted account loses its space.
   * It names the token, so that a late answer to an earlier session cannot end this one.
   */
  end(token: string, ended?: SessionEnd): Promise<void> {
    return this.enqueue(async () => {
      const { storage, tokens, files, sha256 } = this.options;
      await this.follow();
      const { user, store, token: current } = this.state.getState();
      if (!user || token !== current) return;
      if (ended === 'account-deleted') {
        // The token goes last: after a kill it gets the same answer again, and the erasing is finished.
        for (const kind of files) await kind.erase(user.id);
        await store.eraseForGood(sessionWrite({ kind: 'nobody', ended }).set(accountKey(user.id), null));
      } else {
        const held = (await readHeldAccounts(storage)).find(({ space }) => space === user.id);
        const left = accountEntry({
          ...held,
          space: user.id,
          tokenHash: await sha256(token),
          signedOut: true,
        });
        await storage.update([], () =>
          sessionWrite({ kind: 'nobody', ended, lastAccount: user.id }).set(...left),
        );
      }
      await this.follow();
      await tokens.remove(tokenKey(user.id));
    });
  }

  /** The accounts whose records are on this device, but for the one that is signed in. */
  async closedAccounts(): Promise<HeldAccount[]> {
    const held = await readHeldAccounts(this.options.storage);
    return held.filter(({ space }) => space !== this.state.getState().store.space);
  }

  /** For an account that was deleted while it was signed out here. It can be repeated after a kill. */
  eraseClosed(space: string): Promise<void> {
    return this.enqueue(async () => {
      const { storage, files } = this.options;
      for (const kind of files) await kind.erase(space);
      const entries = await storage.readPrefix(spaceKeys(space).root);
      const writes: Writes = new Map(entries.map(([key]) => [key, null]));
      await storage.update([SESSION_KEY], ([text]) => {
        // Welcome may be saying that this collection is safe on the device.
        const wasLast = lastAccountOf(parseSession(text)) === space;
        const notice = wasLast ? sessionWrite({ kind: 'nobody', ended: 'account-deleted' }) : [];
        return new Map([...writes.set(accountKey(space), null), ...notice]);
      });
      await this.follow();
    });
  }

  /** A database put back from before an account was made gives the same person a new user id. */
  private async adoptSpaces(identity: string, store: RecordStore): Promise<void> {
    for (const held of await readHeldAccounts(this.options.storage)) {
      if (held.identity !== identity || held.space === store.space) continue;
      await this.move(held.space, store, new Map([[accountKey(held.space), null]]));
    }
  }

  private async move(space: string, store: RecordStore, also: Writes): Promise<void> {
    const { storage, files } = this.options;
    for (const kind of files) await kind.copy(space, store.space);
    await moveSpace(storage, space, store, also);
    // Files left behind belong to no record, so they cost only room.
    await Promise.allSettled(files.map((kind) => kind.erase(space)));
  }

  private async follow(opened?: RecordStore): Promise<void> {
    const before = this.state.getState();
    const after = await loadState(this.options, opened ?? before.store);
    if (after.store !== before.store) before.store.close();
    this.state.setState(after);
  }
}
