import { z } from 'zod';

import { groupBy } from '@/lib/lists/group-by';

import { openDatabase, withConnection } from './db/database';
import { readSettings } from './settings';
import { readReported, type ReportedPost, settleReports } from './showcase/moderation';

const USAGE = `Usage, with the API's own settings in the environment:
  npm run moderate                    List the showcase posts with open reports
  npm run moderate -- remove POST_ID  Take a post down for good
  npm run moderate -- keep POST_ID    Leave a post up, and close its reports`;

const argumentsSchema = z.union([z.tuple([]), z.tuple([z.enum(['remove', 'keep']), z.uuid()])]);

/** Users' text must not steer the operator's terminal. */
function plain(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
}

function describe({ id, reasons, audience, owner, unit, caption, files }: ReportedPost): string {
  const tally = [...groupBy(reasons, (reason) => reason)].map(([reason, all]) => `${all.length} ${reason}`);
  return [
    `Post ${id}`,
    `  Reports   ${tally.join(', ')}`,
    `  Shown to  ${audience}`,
    `  Owner     ${plain(owner)}`,
    `  Unit      ${plain(unit)}`,
    `  Caption   ${plain(caption)}`,
    ...files.map((file) => `  Photo     ${file}`),
  ].join('\n');
}

async function main(): Promise<string> {
  const command = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!command) throw new Error(USAGE);
  const settings = readSettings(process.env);
  // Says which address failed, as a query would not.
  await withConnection(settings.databaseUrl, async () => undefined);

  const db = openDatabase(settings.databaseUrl, console);
  try {
    if (command.length === 0)
      return (await readReported({ db, settings })).map(describe).join('\n\n') || 'No open reports.';
    const [verdict, id] = command;
    if (!(await settleReports(db, id, verdict))) throw new Error(`There is no post ${id}.`);
    return verdict === 'remove' ? `Removed ${id}.` : `Kept ${id}, and closed its reports.`;
  } finally {
    await db.$client.end();
  }
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
