import { soak } from './soak';

// One of the processes that `run.ts` starts. It plays its runs in turn and reports the counts of each.

async function main() {
  for (const run of JSON.parse(process.argv[2])) process.send({ seed: run.seed, counts: await soak(run) });
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
