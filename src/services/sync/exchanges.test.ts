import { expect, it } from 'vitest';

import { StorageWriteError } from '@/db/record-store';

import { openWorkspace } from '../../../test/support/workspace';
import { savedCursor } from './cursor';
import { withExchanges } from './exchanges';

/** Three requests, of which the second runs `duringSecond`. `asked` pairs each one's cursor with the saved one. */
async function threeExchanges(duringSecond) {
  const { store, device } = await openWorkspace();
  const asked = [];
  const outcome = await withExchanges(store, async (exchange) => {
    for (const cursor of ['a', 'b', 'c']) {
      const request = async (since) => {
        asked.push([since, savedCursor(store)]);
        if (cursor === 'b') duringSecond(device);
        return { cursor, serverTime: Date.now() };
      };
      await exchange(request, () => []);
    }
  }).catch((error) => error);
  return { outcome, asked, saved: savedCursor(store) };
}

it('sends the next request before the last answer is saved, and saves them all', async () => {
  expect(await threeExchanges(() => {})).toEqual({
    asked: [
      [undefined, undefined],
      ['a', undefined],
      ['b', 'a'],
    ],
    saved: 'c',
  });
});

it('still saves an answer when the next request fails', async () => {
  const lost = new Error('No signal');
  expect(
    await threeExchanges(() => {
      throw lost;
    }),
  ).toMatchObject({ outcome: lost, saved: 'a' });
});

it('never saves a cursor past an answer that it could not save', async () => {
  const { outcome, asked, saved } = await threeExchanges((device) => (device.capacity = 0));
  expect([outcome.constructor, asked.length, saved]).toEqual([StorageWriteError, 2, undefined]);
});
