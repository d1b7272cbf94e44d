import { describe, expect, it, vi } from 'vitest';

import { openSession } from '../../../test/support/device-session';
import { MemoryAsyncStorage } from '../../../test/support/memory-async-storage';
import { twoTabs } from '../../../test/support/two-tabs';
import { WARRIORS } from '../../../test/support/workspace';

const SIGNED_IN = { token: 'first-token', user: { id: 'owner', tier: 'premium' } };
const stateOf = (session) => session.state.getState();
const unitIds = (session) =>
  stateOf(session)
    .store.records.all('ownedUnit')
    .map(({ id }) => id);

async function guestWithUnits(options = {}) {
  const disk = new MemoryAsyncStorage();
  const session = await openSession(disk, options);
  await session.continueAsGuest();
  await stateOf(session).store.write((draft) => {
    for (const id of ['a', 'b', 'c']) draft.put('ownedUnit', id, WARRIORS);
    draft.notes.set('timer', 'running');
  });
  return { disk, session };
}

describe('the session', () => {
  it('leaves a whole guest or a whole account, wherever a sign-in is killed', async () => {
    const outcomes = new Set();
    for (let writes = 0; writes < 40; writes++) {
      const { disk, session } = await guestWithUnits();
      disk.writesBeforeKill = writes;
      await session.signIn(SIGNED_IN).catch(() => undefined);
      disk.writesBeforeKill = Infinity;
      const restarted = await openSession(disk);
      const { store } = stateOf(restarted);
      expect([unitIds(restarted), store.note('timer')]).toEqual([['a', 'b', 'c'], 'running']);
      expect([...disk.values.keys()].filter((key) => key.includes('/record/'))).toHaveLength(3);
      outcomes.add(store.space);
    }
    expect([...outcomes]).toEqual(['guest', 'owner']);
  });

  it("moves a space's files with its records, and erases them only with the account", async () => {
    const calls = [];
    const files = [
      {
        copy: async (from, to) => calls.push(`copy ${from} ${to}`),
        erase: async (space) => calls.push(`erase ${space}`),
      },
    ];
    const { session } = await guestWithUnits({ files });
    await session.signIn(SIGNED_IN);
    await session.end(SIGNED_IN.token, 'signed-out');
    expect(calls).toEqual(['copy guest owner', 'erase guest']);
    await session.signIn(SIGNED_IN);
    await session.end(SIGNED_IN.token, 'account-deleted');
    expect(calls.at(-1)).toBe('erase owner');
  });

  it("adds a guest's queue to the one that the account left on this device", async () => {
    const { session } = await guestWithUnits();
    const queue = (id) => stateOf(session).store.write((draft) => draft.notes.set('uploads', [id]));
    await session.signIn(SIGNED_IN);
    await queue('from-account');
    await session.end(SIGNED_IN.token);
    await queue('from-guest');
    await session.signIn(SIGNED_IN);
    expect(stateOf(session).store.note('uploads')).toEqual(['from-account', 'from-guest']);
  });

  it('remembers the newest tier for an offline start, and takes no other user', async () => {
    const { disk, session } = await guestWithUnits();
    await session.signIn(SIGNED_IN);
    await session.replaceUser({ id: 'owner', tier: 'hero' });
    await session.replaceUser({ id: 'someone-else', tier: 'free' });
    expect(stateOf(await openSession(disk)).user).toEqual({ id: 'owner', tier: 'hero' });
  });

  it("is not ended by a late answer to an earlier session's token", async () => {
    const { session } = await guestWithUnits();
    await session.signIn(SIGNED_IN);
    await session.end(SIGNED_IN.token);
    await session.signIn({ ...SIGNED_IN, token: 'second-token' });
    await session.end(SIGNED_IN.token, 'account-deleted');
    expect([stateOf(session).token, unitIds(session)]).toEqual(['second-token', ['a', 'b', 'c']]);
  });

  it('asks for a new sign-in, with the records kept, when the keychain has lost the token', async () => {
    const { disk, session } = await guestWithUnits();
    await session.signIn(SIGNED_IN);
    disk.values.delete('sprueborn.token.owner');
    const restarted = await openSession(disk);
    expect(stateOf(restarted)).toMatchObject({ hasEntered: false, user: null, ended: 'signed-out' });
    await restarted.signIn(SIGNED_IN);
    expect(unitIds(restarted)).toEqual(['a', 'b', 'c']);
  });

  it('follows a sign-in and a sign-out in another tab', async () => {
    const { disk, tabs, deliver } = twoTabs();
    const [first, second] = await Promise.all(tabs.map((storage) => openSession(disk, { storage })));
    await first.signIn(SIGNED_IN);
    deliver();
    await vi.waitFor(() => expect(stateOf(second).store.space).toBe('owner'));
    await second.end(SIGNED_IN.token);
    deliver();
    await vi.waitFor(() =>
      expect(stateOf(first)).toMatchObject({ hasEntered: false, token: null, ended: null }),
    );
  });
});
