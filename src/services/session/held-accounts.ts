import type { PastSession } from '@contract/api/auth.schema';

import type { KeyValueStorage } from '@/platform/key-value';

const PREFIX = 'account/';

/** An account that has a space on this device, with the last session that it had here. */
export interface HeldAccount extends PastSession {
  space: string;
  /** The provider and its id for the person. */
  identity?: string;
}

export function accountKey(space: string): string {
  return PREFIX + space;
}

export function accountEntry(account: HeldAccount): [key: string, value: string] {
  return [accountKey(account.space), JSON.stringify(account)];
}

/** A value that cannot be read is passed over, and the account's next sign-in writes it anew. */
export async function readHeldAccounts(storage: KeyValueStorage): Promise<HeldAccount[]> {
  return (await storage.readPrefix(PREFIX)).flatMap(([, text]) => {
    try {
      return JSON.parse(text);
    } catch {
      return [];
    }
  });
}
