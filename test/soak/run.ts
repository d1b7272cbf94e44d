import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from '@/lib/lists/group-by';
import { formatCount } from '@/lib/text/counted';

/** Each run has its own seed, devices and database, so a failure is quick to repeat. */
const MOST_IN_A_RUN = 10_000;
/** PostgreSQL needs the other half of the cores. */
const LANES = Math.ceil(availableParallelism() / 2);

function wholeNumber(name: string, text: string) {
  if (!/^[1-9]\d{0,6}$/.test(text))
    throw new Error(`--${name} takes a whole number from 1 to 9999999, not "${text}".`);
  return Number(text);
}

function plannedRuns() {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, operations: { type: 'string', default: '100000' } },
  });
  const seed = wholeNumber('seed', values.seed);
  const operations = wholeNumber('operations', values.operations);
  return Array.from({ length: Math.ceil(operations / MOST_IN_A_RUN) }, (_, index) => ({
    seed: seed + index,
    operations: Math.min(MOST_IN_A_RUN, operations - index * MOST_IN_A_RUN),
  }));
}

/** Resolves to whether every run passed. */
async function playLane(runs, totals: Record<string, number>) {
  const lane = fork(join(__dirname, 'lane.ts'), [JSON.stringify(runs)], {
    execArgv: [...process.execArgv, '--disable-warning=ExperimentalWarning'],
  });
  lane.on('message', ({ seed, counts }) => {
    for (const name in counts) totals[name] = (totals[name] ?? 0) + counts[name];
    console.log(`Seed ${seed} passed: ${formatCount(totals.operations)} operations so far`);
  });
  const [status] = await once(lane, 'close');
  return status === 0;
}

async function main() {
  const totals = {};
  const lanes = groupBy(plannedRuns(), ({ seed }) => seed % LANES);
  const passed = await Promise.all([...lanes.values()].map((runs) => playLane(runs, totals)));
  if (passed.includes(false)) throw new Error('The soak failed; its seed is above.');
  for (const name of Object.keys(totals).sort())
    console.log(`${formatCount(totals[name]).padStart(10)}  ${name}`);
  console.log(
    `Passed in ${Math.round(performance.now() / 1000)} s: all devices agree, no edit is lost and no record is in the wrong account.`,
  );
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
