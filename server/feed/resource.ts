import {
  feedPageSchema,
  feedQuerySchema,
  leaderboardSchema,
  monthParamsSchema,
} from '@contract/api/feed.schema';
import { recordParamsSchema } from '@contract/api/params.schema';

import { dayOf, monthOf } from '@/lib/dates/days';

import type { Resource } from '../context';
import type { Database } from '../db/database';
import { viewerOf } from '../http/access';
import { requireFeature } from '../http/require-feature';
import { readUserSettings } from '../sync/read-records';
import { armyOutcomes } from './army-outcomes';
import { challengeOutcomes } from './challenge-outcomes';
import { finishOutcomes } from './finish-outcomes';
import { readChallengeBoard, readMonthBoard } from './leaderboards';
import { readFeed } from './read-feed';
import { settleEvents } from './settle';

async function currentMonth(db: Database, userId: string): Promise<string> {
  return monthOf(dayOf(Date.now(), (await readUserSettings(db, userId)).timeZone ?? 'UTC'));
}

export const feed: Resource = {
  routes(app, { db }) {
    app.get(
      '/feed',
      {
        schema: {
          summary: 'What the user and their friends finished in a month, newest first',
          querystring: feedQuerySchema,
          response: { 200: feedPageSchema },
        },
      },
      async (request) => {
        const { userId } = viewerOf(request);
        const { month = await currentMonth(db, userId), before } = request.query;
        return readFeed(db, userId, month, before);
      },
    );

    app.get(
      '/leaderboards/months/:month',
      {
        schema: {
          summary: 'Friends by the models that they finished in a month',
          params: monthParamsSchema,
          response: { 200: leaderboardSchema },
        },
      },
      (request) =>
        readMonthBoard(db, requireFeature(viewerOf(request), 'leaderboards').userId, request.params.month),
    );

    app.get(
      '/leaderboards/challenges/:id',
      {
        schema: {
          summary: 'Friends by their progress in a challenge',
          params: recordParamsSchema,
          response: { 200: leaderboardSchema },
        },
      },
      (request) =>
        readChallengeBoard(db, requireFeature(viewerOf(request), 'leaderboards').userId, request.params.id),
    );
  },

  async onRecordsWritten(write, context) {
    // Finishes go first, since the other two read them.
    await settleEvents(write, context, [
      ...(await finishOutcomes(write)),
      ...(await armyOutcomes(write)),
      ...(await challengeOutcomes(write)),
    ]);
  },
};
