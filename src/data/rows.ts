import type { GameSystem, Role } from '@contract/vocabulary';

import type { BoxKind } from './types';

// The tuples in generated/. The build script writes these types, which is why a loader may assert them.

export type Flag = 0 | 1;
export type SizeRow = [models: number, points: number];

export type FactionRow = [
  id: string,
  system: GameSystem,
  name: string,
  alliance: string,
  parentId: string | null,
  aliases: string[],
  alsoFields: string[],
  roles: Role[],
];

export type UnitRow = [
  id: string,
  system: GameSystem,
  factionId: string,
  subFactionId: string | null,
  name: string,
  role: Role,
  sizes: SizeRow[],
  legacy: Flag,
  unique: Flag,
  canReinforce: Flag,
  keywords: string[],
  aliases: string[],
  repeat: [from: number, sizes: SizeRow[]] | null,
];

export type BoxLineRow = [unitId: string, models: number, half: string | null, altUnitIds: string[]];

export type BoxRow = [
  id: string,
  system: GameSystem,
  name: string,
  kind: BoxKind,
  year: number | null,
  barcodes: string[],
  lines: BoxLineRow[],
  prices: [usd: number | null, gbp: number | null, eur: number | null, bandUsd: number | null],
  priceDate: string | null,
  unconfirmed: Flag,
];

export type SourceIdsRow = [unitId: string, sourceIds: string[]];

export type RegimentOptionRow = [
  leaderId: string,
  label: string,
  min: number,
  max: number | null,
  keywords: string[],
  excludedKeywords: string[],
  unitIds: string[],
];

export type PaintRow = [
  id: string,
  brand: string,
  range: string,
  name: string,
  code: string | null,
  colourHex: string,
  discontinued: Flag,
];
