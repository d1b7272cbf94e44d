import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeApi } from '../../../test/support/fake-api';
import { openWorkspace, WARRIORS } from '../../../test/support/workspace';
import { unreachableError } from '../api/api-error';
import { createApi } from '../api/client';
import { SyncEngine } from './sync-engine';
import { startSyncLoop } from './sync-loop';
import { syncStatusOf } from './sync-status';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startLoop() {
  const server = createFakeApi();
  const { store, device } = await openWorkspace();
  const api = createApi({ url: server.url, token: (await server.signIn()).token });
  const network = { isDown: false, requests: [] };
  api.defaults.adapter = (config) => {
    network.requests.push(config.url);
    return network.isDown ? Promise.reject(unreachableError()) : server.adapter(config);
  };
  const progress = { failure: null, syncedAt: null };
  const stopper = new AbortController();
  const loop = startSyncLoop(
    new SyncEngine({ store, api }),
    store,
    (news) => Object.assign(progress, news),
    stopper.signal,
  );
  await vi.advanceTimersByTimeAsync(100);
  network.requests.length = 0;
  return {
    ...loop,
    network,
    device,
    stop: () => stopper.abort(),
    addUnit: () => store.write((draft) => draft.create('ownedUnit', WARRIORS)),
    label: () =>
      syncStatusOf({
        ...progress,
        isSignedIn: true,
        stuck: 0,
        waiting: store.records.unsettled().waiting.length,
      }).label,
  };
}

describe('the sync loop', () => {
  it('sends a burst of edits as one push, and then rests until the next poll', async () => {
    const { addUnit, label, network } = await startLoop();
    await Promise.all([addUnit(), addUnit(), addUnit()]);
    expect(label()).toBe('3 changes waiting');
    await vi.advanceTimersByTimeAsync(90_000);
    expect([label(), network.requests]).toEqual(['Synced', ['/sync/push', '/sync']]);
  });

  it('backs off while the server is down, whatever is edited, and recovers by itself', async () => {
    const { addUnit, label, network } = await startLoop();
    network.isDown = true;
    for (let second = 0; second < 30; second++) {
      await addUnit();
      await vi.advanceTimersByTimeAsync(1_000);
    }
    expect(network.requests.length).toBeOneOf([5, 6]);
    expect(label()).toBe('30 changes waiting');
    network.isDown = false;
    await vi.advanceTimersByTimeAsync(60_000);
    expect(label()).toBe('Synced');
  });

  it('needs attention while the device is too full to save an answer, and tries at once when asked', async () => {
    const { addUnit, label, device, syncNow } = await startLoop();
    await addUnit();
    device.capacity = device.size();
    await syncNow();
    expect(label()).toBe('Needs attention');
    device.capacity = Infinity;
    await syncNow();
    expect(label()).toBe('Synced');
  });

  it('sends nothing once stopped', async () => {
    const { addUnit, network, stop } = await startLoop();
    await addUnit();
    stop();
    await vi.advanceTimersByTimeAsync(120_000);
    expect(network.requests).toEqual([]);
  });
});
