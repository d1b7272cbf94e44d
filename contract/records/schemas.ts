import type { z } from 'zod';

import { armySchema } from './army.schema';
import { ownedUnitSchema, roleTargetSchema, taughtBarcodeSchema } from './collection.schema';
import { paintSchema, recipeSchema } from './paints.schema';
import { photoSchema } from './photo.schema';
import { settingsSchema } from './settings.schema';
import { budgetGoalSchema, spendEntrySchema } from './spending.schema';
import type { Fields, RecordType } from './table';
import {
  challengeSchema,
  noteSchema,
  projectSchema,
  repairItemSchema,
  sessionSchema,
  stashItemSchema,
} from './workbench.schema';

export const RECORD_SCHEMAS: { [T in RecordType]: z.ZodType<Fields<T>> } = {
  ownedUnit: ownedUnitSchema,
  army: armySchema,
  paint: paintSchema,
  stashItem: stashItemSchema,
  recipe: recipeSchema,
  project: projectSchema,
  session: sessionSchema,
  repairItem: repairItemSchema,
  note: noteSchema,
  spendEntry: spendEntrySchema,
  budgetGoal: budgetGoalSchema,
  challenge: challengeSchema,
  photo: photoSchema,
  roleTarget: roleTargetSchema,
  taughtBarcode: taughtBarcodeSchema,
  settings: settingsSchema,
};
