import type { User } from '@contract/api/account.schema';
import type { SessionEnd } from '@contract/api/events';
import { TIERS } from '@contract/tiers';

import type { KeyValueStorage, Writes } from '@/platform/key-value';

export const SESSION_KEY = 'session';

/** Who was using the app when it last ran. The user is kept so that an offline start knows the tier. */
export type SavedSession =
  | { kind: 'nobody'; ended?: SessionEnd; lastAccount?: string }
  | { kind: 'guest' }
  | { kind: 'account'; user: User };

export function sessionWrite(saved: SavedSession): Writes {
  return new Map([[SESSION_KEY, JSON.stringify(saved)]]);
}

/** A value that cannot be read leads to Welcome, from where every space can be reached again. */
export function parseSession(text: string | null): SavedSession {
  try {
    const saved: SavedSession = JSON.parse(text ?? '');
    const isSound =
      saved.kind === 'account' ? TIERS.includes(saved.user.tier) : ['guest', 'nobody'].includes(saved.kind);
    return isSound ? saved : { kind: 'nobody' };
  } catch {
    return { kind: 'nobody' };
  }
}

export async function readSession(storage: KeyValueStorage): Promise<SavedSession> {
  const [text] = await storage.read([SESSION_KEY]);
  return parseSession(text);
}

/** The id of the account that is signed in, or that was until Welcome showed. */
export function lastAccountOf(saved: SavedSession): string | undefined {
  if (saved.kind === 'guest') return undefined;
  return saved.kind === 'account' ? saved.user.id : saved.lastAccount;
}
