import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { mock } from 'node:test';

import { spaceKeys } from '@/db/space-keys';

import { startLocalBackend } from '../../dev/backend';
import { OPERATIONS } from './operations';
import { verify } from './verify';
import { World } from './world';

const MOST_IN_A_ROUND = 2_500;
const FEWEST_ROUNDS = 3;
const DECK = Object.entries(OPERATIONS).flatMap(([name, [share]]) => Array(share).fill(name));

/** The rare events, each of which comes once in every round, in this order. */
function upheavals({ backend, passTime, random }: World) {
  let putBack;
  return Object.entries({
    'database backups': async () => (putBack = await backend.backUp()),
    'API restarts': () => backend.restartApi(),
    'long absences': () => passTime(random.between(1, 35) * millisecondsInDay),
    'databases put back': () => putBack(),
  });
}

/** Right after a check, every record is on every device, so a damaged one must come back. */
async function damageOneValue(world: World) {
  const device = world.random.pick(world.devices);
  const { records } = spaceKeys(device.state.store.space);
  const keys = [...device.disk.values.keys()].filter((key) => key.startsWith(records));
  device.disk.values.set(world.random.pick(keys.sort()), '{"v":1,"cel');
  world.count('damaged values');
  await world.restart(device);
}

async function playRound(world: World, length: number) {
  const { random } = world;
  const events = upheavals(world);
  const moments = events.map(() => random.between(0, length - 1)).sort((a, b) => a - b);
  world.network.isReliable = false;
  for (let step = 0; step < length; step++) {
    while (moments[0] === step) {
      moments.shift();
      const [name, happen] = events.shift();
      world.count(name);
      await happen();
    }
    // Time often stands still, so that stamps tie.
    if (random.chance(0.7)) world.passTime(random.between(1, millisecondsInMinute));
    const name = random.pick(DECK);
    world.count(name);
    world.count('operations');
    await OPERATIONS[name][1](world, random.pick(world.devices));
  }
  // Devices look for expired deletions once an hour.
  world.passTime(millisecondsInHour);
  await verify(world);
  await damageOneValue(world);
  for (const device of world.devices) await world.signIn(device, random.pick(world.accounts));
}

/** Resolves to the counts of what happened, or rejects with what was lost and the seed that shows it again. */
export async function soak({ seed, operations }) {
  const roundLength = Math.min(MOST_IN_A_ROUND, Math.ceil(operations / FEWEST_ROUNDS));
  // The API runs in this process and reads the same simulated clock, so months pass and a seed repeats itself.
  mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const backend = await startLocalBackend({ settings: { LOG_LEVEL: 'silent' } });
  const world = new World(backend, seed, (ms) => mock.timers.tick(ms));
  try {
    await world.start();
    for (let done = 0; done < operations; done += roundLength) {
      await playRound(world, Math.min(roundLength, operations - done));
    }
    for (const { model } of world.accounts)
      world.count('fields checked against the model', model.fieldsChecked);
    return world.counts;
  } catch (cause) {
    const again = `npm run soak -- --seed ${seed} --operations ${operations}`;
    throw new Error(
      `Seed ${seed} failed by operation ${world.counts.operations}: ${cause.message}\nRun it again with: ${again}`,
      { cause },
    );
  } finally {
    await backend.stop();
    mock.timers.reset();
  }
}
