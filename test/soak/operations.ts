import { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';

import { TIERS } from '@contract/tiers';

import { settleClosedAccounts } from '@/services/session/account-actions';

import type { Device } from './device';
import { anyDelete, anyRestore } from './edits';
import type { World } from './world';

const CLOCK_ERRORS = [0, 0, 90_000, -90_000, 5 * HOUR, -5 * HOUR, -45 * DAY, 400 * DAY];

async function sync(world: World, device: Device) {
  if (!device.state.token) return world.random.chance(0.2) && switchAccount(world, device);
  const hasNews = world.random.chance(0.5);
  const gotThrough = await device.sync(hasNews);
  if (gotThrough && hasNews && device.state.store.now() !== Date.now()) {
    throw new Error(`Device ${device.name} did not correct its clock`);
  }
}

function switchAccount(world: World, device: Device) {
  return world.signIn(device, world.random.pick(world.accounts));
}

async function signOut(_world: World, device: Device) {
  const { token } = device.state;
  if (!token) return;
  await device.session.end(token);
  await settleClosedAccounts(device.session, device.api).catch(() => undefined);
  await device.session.continueAsGuest();
}

async function killMidWrite(world: World, device: Device) {
  const { random } = world;
  const work = random.pick([sync, sync, sync, switchAccount, () => undefined]);
  device.disk.writesBeforeKill = random.between(0, random.pick([3, 12, 60]));
  try {
    await work(world, device);
    if (!device.isKilled) device.disk.writesBeforeKill = 0;
    await world.edit(device);
  } catch (error) {
    if (!device.isKilled) throw error;
  }
  await world.restart(device);
}

/** Each operation, and how many times in a thousand it is drawn. */
export const OPERATIONS: Record<string, [number, (world: World, device: Device) => unknown]> = {
  edits: [680, (world, device) => world.edit(device)],
  deletes: [60, (world, device) => world.edit(device, anyDelete)],
  restores: [35, (world, device) => world.edit(device, anyRestore)],
  syncs: [165, sync],
  'times offline': [8, (_, device) => (device.isOnline = false)],
  'times back online': [20, (_, device) => (device.isOnline = true)],
  'late deliveries': [6, ({ network }) => network.deliverLate()],
  'clock changes': [8, ({ random }, device) => (device.clockError = random.pick(CLOCK_ERRORS))],
  'kills mid-write': [9, killMidWrite],
  'account switches': [3, switchAccount],
  'sign-outs': [3, signOut],
  'tier changes': [
    3,
    ({ backend, random, accounts }) =>
      backend.signIn({ account: random.pick(accounts).name, tier: random.pick(['free', ...TIERS]) }),
  ],
};
