import {
  pullAnswerSchema,
  pullQuerySchema,
  pushAnswerSchema,
  pushRefusedSchema,
  pushSchema,
} from '@contract/api/sync.schema';
import { INPUT_LIMITS } from '@contract/input-limits';
import { describeRefusal } from '@contract/tiers';

import type { Resource } from '../context';
import { viewerOf } from '../http/access';
import { sendJsonText } from '../http/send-json-text';
import { expireDeletions, forgetOldWrites } from './housekeeping';
import { pullRecords } from './pull';
import { pushRecords } from './push';

const PUSH_ROUTES = {
  '/sync/push': "Merge a device's edits into the account",
  '/sync/upload': "Merge a guest's records into the account, ids kept",
};

export const sync: Resource = {
  routes(app, context) {
    app.get(
      '/sync',
      {
        schema: {
          summary: 'One page of the records that changed',
          querystring: pullQuerySchema,
          response: { 200: pullAnswerSchema },
        },
      },
      async (request, reply) =>
        sendJsonText(reply, await pullRecords(context.db, viewerOf(request), request.query.since)),
    );

    for (const [url, summary] of Object.entries(PUSH_ROUTES)) {
      const schema = {
        summary,
        body: pushSchema,
        response: { 200: pushAnswerSchema, 403: pushRefusedSchema },
      };
      app.post(url, { schema, bodyLimit: INPUT_LIMITS.pushBytes }, async (request, reply) => {
        const answer = await pushRecords(context, viewerOf(request).userId, request.body);
        if (answer.refused.length === 0) return answer;
        const [{ refusal }] = answer.refused;
        return reply
          .status(403)
          .send({ ...answer, code: 'limit', message: describeRefusal(refusal, answer.tier), refusal });
      });
    }
  },

  async housekeep(context, stopping) {
    await expireDeletions(context, stopping);
    await forgetOldWrites(context);
  },
};
