import { parseArgs } from 'node:util';

import { formatCount } from '@/lib/text/counted';

import { soak } from './soak';

function wholeNumber(name: string, text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text))
    throw new Error(`--${name} takes a whole number from 1 to 999999999, not "${text}".`);
  return Number(text);
}

async function main() {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, operations: { type: 'string', default: '100000' } },
  });
  const seed = wholeNumber('seed', values.seed);
  const operations = wholeNumber('operations', values.operations);
  const onRound = (done) =>
    console.log(`${formatCount(done)} of ${formatCount(operations)} operations: all devices agree`);

  const counts = await soak({ seed, operations, onRound });
  for (const name of Object.keys(counts).sort())
    console.log(`${formatCount(counts[name]).padStart(10)}  ${name}`);
  console.log(
    `Seed ${seed} passed in ${Math.round(performance.now() / 1000)} s: no edit lost, no record in the wrong account.`,
  );
}

main().catch((error) => {
  console.error(error.cause ? error : error.message);
  process.exit(1);
});
