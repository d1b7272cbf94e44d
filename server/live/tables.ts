import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';

import { moment } from '../db/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** socket.io's adapter passes events that are too large for NOTIFY through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: moment().defaultNow(),
  payload: bytes(),
});
