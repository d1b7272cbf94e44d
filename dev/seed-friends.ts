import { randomUUID } from 'node:crypto';

import type { User } from '@contract/api/account.schema';
import type { BorrowAnswer } from '@contract/api/borrow.schema';
import { AUDIENCES } from '@contract/api/showcase.schema';

import { RecordStore } from '@/db/record-store';
import { enlisted, listFields, ownedLines } from '@/lib/armies/edit-lines';
import { armyRulesPart } from '@/lib/armies/rules';
import { factionName } from '@/lib/catalogue/factions';
import { afterMove } from '@/lib/collection/moves';
import { isOwned } from '@/lib/collection/shown-unit';
import { sortBy } from '@/lib/lists/sort-by';
import type { KeyValueStorage } from '@/platform/key-value';
import { patchUser } from '@/services/api/account-calls';
import { type Api, createApi } from '@/services/api/client';
import { acceptFriend, askFriend } from '@/services/api/friend-calls';
import { uploadPicture } from '@/services/api/photo-calls';
import { answerLoan, proposeLoan } from '@/services/api/sharing-calls';
import { showUnit } from '@/services/api/showcase-calls';
import { SyncEngine } from '@/services/sync/sync-engine';

import { drawnPhoto } from './drawn-photo';
import { seedSample } from './samples';
import { createRandom } from './samples/random';
import type { Sample } from './samples/sample';
import type { TestAccounts } from './test-accounts';
import { TEST_PAINTERS } from './test-painters';

interface Painter {
  api: Api;
  user: User;
  store: RecordStore;
}

const PICTURE = { width: 2000, height: 1500 };
const CAPTIONS = ['First try at edge highlights', 'Ready for the league', ''];

function memoryStorage(): KeyValueStorage {
  const held = new Map<string, string>();
  const read = (keys: string[]): (string | null)[] => keys.map((key) => held.get(key) ?? null);
  return {
    read: async (keys) => read(keys),
    readPrefix: async (prefix) => [...held].filter(([key]) => key.startsWith(prefix)),
    update: async (keys, change) =>
      change(read(keys)).forEach((value, key) => (value === null ? held.delete(key) : held.set(key, value))),
    watch: () => () => undefined,
  };
}

/** A small army, finished over the last few days, so that the feed has something on any date. */
async function seedFreshArmy({ store, random, dayAgo, momentAgo }: Sample): Promise<void> {
  const rules = await armyRulesPart.load();
  const backlog = store.records
    .all('ownedUnit')
    .filter((unit) => isOwned(unit) && unit.status !== 'finished');
  const { system, factionId } = random.pick(backlog);
  const units = backlog.filter((unit) => unit.factionId === factionId).slice(0, random.between(2, 5));
  const lines = enlisted(
    [],
    units.flatMap((unit) => ownedLines(unit, rules)),
    rules,
    randomUUID,
  );

  await store.write((draft) => {
    units.forEach((unit, days) =>
      draft.update('ownedUnit', unit.id, afterMove(unit, { to: 'finished' }, dayAgo(days))),
    );
    const name = `${factionName(factionId)} patrol`;
    draft.put('army', 'sample-patrol', {
      name,
      system,
      factionId,
      createdAt: momentAgo(30),
      ...listFields(lines),
    });
  });
}

async function exhibit({ api, store }: Painter, engine: SyncEngine, count: number): Promise<void> {
  const finished = store.records.where('ownedUnit', 'status', 'finished');
  const units = sortBy(finished, createRandom(count).next).slice(0, count);
  for (const [index, { id: parentId }] of units.entries()) {
    const id = `sample-showcase-${index}`;
    const takenAt = new Date().toISOString();
    await store.write((draft) =>
      draft.put('photo', id, { parentType: 'showcase', parentId, takenAt, ...PICTURE }),
    );
    await engine.sync();

    const picture = await drawnPhoto((count * 70 + index * 137) % 360, PICTURE.width, PICTURE.height);
    await uploadPicture(api, id, new Blob([new Uint8Array(picture)]));
    await showUnit(api, parentId, {
      audience: AUDIENCES[index % AUDIENCES.length],
      caption: CAPTIONS[index % CAPTIONS.length],
    });
  }
}

async function fillAccount(url: string, accounts: TestAccounts, index: number): Promise<Painter> {
  const { name, provider, tier, units, posts } = TEST_PAINTERS[index];
  const { token, user } = await accounts.signIn({ account: name, provider, tier });
  const api = createApi({ url, token });
  await patchUser(api, { displayName: name });

  const store = await RecordStore.open({ storage: memoryStorage(), space: user.id, newId: randomUUID });
  const engine = new SyncEngine({ store, api });
  if (units > 0) {
    await seedSample(store, units, index + 1);
    await seedSample(store, units, index + 1, [seedFreshArmy]);
    await engine.sync();
  }
  const painter = { api, user, store };
  await exhibit(painter, engine, posts);
  return painter;
}

/** Gives the test painters collections, friendships, loans and posts, all through the API. */
export async function seedFriends(url: string, accounts: TestAccounts): Promise<void> {
  const [a, b, c, d, e] = await Promise.all(
    TEST_PAINTERS.map((_, index) => fillAccount(url, accounts, index)),
  );

  for (const [one, other] of [
    [a, b],
    [a, c],
    [a, d],
    [b, c],
    [b, d],
  ]) {
    await askFriend(one.api, other.user.friendCode);
    await acceptFriend(other.api, one.user.id);
  }
  for (const { user } of [a, b]) await askFriend(e.api, user.friendCode);

  const loans: [borrower: Painter, lender: Painter, armyId: string, ...answers: BorrowAnswer[]][] = [
    [c, a, 'sample-army-2', 'accepted', 'returned'],
    [b, a, 'sample-patrol', 'accepted'],
    [a, c, 'sample-patrol', 'accepted'],
    [d, b, 'sample-patrol', 'accepted'],
    [d, a, 'sample-army-1'],
    [c, b, 'sample-army-1'],
  ];
  for (const [borrower, lender, armyId, ...answers] of loans) {
    const { id } = await proposeLoan(borrower.api, { armyId, toId: lender.user.id, offer: false });
    for (const answer of answers) await answerLoan(lender.api, id, answer);
  }
}
