import { boolean, foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { shownArmies } from '../shown/tables';

/** Deleting an army revokes its code, so bringing the army back shares nothing. */
export const armyShares = pgTable(
  'army_shares',
  {
    userId: uuid().notNull(),
    armyId: text().notNull(),
    shareCode: text().notNull().unique('army_shares_code'),
    public: boolean().notNull(),
  },
  ({ userId, armyId }) => [
    primaryKey({ columns: [userId, armyId] }),
    foreignKey({ columns: [userId, armyId], foreignColumns: [shownArmies.userId, shownArmies.id] }).onDelete(
      'cascade',
    ),
  ],
);
