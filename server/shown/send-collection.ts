import type { FastifyReply } from 'fastify';

import type { Database } from '../db/database';
import { statement } from '../db/statement';
import { notAFriend } from '../friends/circle';
import { sendJsonText } from '../http/send-json-text';

const selectCollection = statement<[userId: string], { json: string }>(
  'shown collection',
  `select json_build_object(
     'owner', json_build_object('id', id, 'displayName', display_name),
     'units', array(select unit from shown_units where user_id = $1),
     'armies', array(select army from shown_armies where user_id = $1)
   )::text as json
   from users where id = $1`,
);

/** Sends a `FriendCollection` as it is stored. The copies hold only allowed fields, so nothing need parse them again. */
export async function sendCollection(
  reply: FastifyReply,
  db: Database,
  ownerId: string,
): Promise<FastifyReply> {
  const [collection] = await selectCollection(db.$client, ownerId);
  if (!collection) throw notAFriend();
  return sendJsonText(reply, collection.json);
}
