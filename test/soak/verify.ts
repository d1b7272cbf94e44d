import { isDeepStrictEqual } from 'node:util';

import { recordKey } from '@contract/envelope';

import type { World } from './world';

/** One turn to gather every edit at the server, and one to hand them all out. */
const TURNS = 2;

function compare(first, other) {
  for (const key of new Set([...first.records.keys(), ...other.records.keys()])) {
    const [a, b] = [first, other].map(({ records }) => records.get(key)?.envelope);
    if (isDeepStrictEqual(a, b)) continue;
    throw new Error(
      `Devices ${first.name} and ${other.name} differ on ${key}:\n${JSON.stringify(a)}\n${JSON.stringify(b)}`,
    );
  }
}

async function verifyAccount(world: World, account) {
  const { backend, devices } = world;
  const { tier } = (await backend.signIn({ account: account.name })).user;
  await backend.signIn({ account: account.name, tier: 'hero' });
  for (const device of devices) {
    // A device that is already on this account carries on with the engine that it has.
    if (world.accountOn(device) !== account || !(await device.sync(true)))
      await world.signIn(device, account);
  }
  for (let turn = 0; turn < TURNS; turn++) {
    for (const device of devices)
      if (!(await device.sync(true))) throw new Error(`Device ${device.name} cannot sync`);
  }

  const copies = devices.map(({ name, state }) => ({
    name,
    records: new Map(state.store.records.everything().map((record) => [recordKey(record.envelope), record])),
  }));
  for (const copy of copies) {
    for (const [key, { mark }] of copy.records) {
      if (!account.model.knows(key))
        throw new Error(`Account "${account.name}" sees ${key}, which is not its own`);
      if (mark) throw new Error(`${key} is still ${mark} on device ${copy.name}`);
    }
    compare(copies[0], copy);
  }
  account.model.check(new Map([...copies[0].records].map(([key, { view }]) => [key, view])), Date.now());
  await backend.signIn({ account: account.name, tier });
}

/** Lets every device sync every account in peace, then holds them against each other and against the model. */
export async function verify(world: World) {
  world.network.isReliable = true;
  for (const account of world.accounts) await verifyAccount(world, account);
}
