import type { GameSystem, Role } from '@contract/vocabulary';

export const BOX_KINDS = ['patrol', 'spearhead', 'battleforce', 'starter', 'launch', 'kit'] as const;
export type BoxKind = (typeof BOX_KINDS)[number];

export interface Faction {
  id: string;
  system: GameSystem;
  name: string;
  alliance: string;
  /** Set on a sub-faction. */
  parentId: string | null;
  aliases: string[];
  /** Other factions with a unit that this one's armies may take. */
  alsoFields: string[];
  /** The roles that its units have, in display order. */
  roles: Role[];
}

export interface UnitSize {
  models: number;
  points: number;
}

export interface CatalogUnit {
  id: string;
  system: GameSystem;
  factionId: string;
  subFactionId: string | null;
  name: string;
  role: Role;
  /** Of the smallest size. */
  points: number;
  minModels: number;
  maxModels: number;
  /** Smallest first. */
  sizes: UnitSize[];
  legacy: boolean;
  unique: boolean;
  canReinforce: boolean;
  keywords: string[];
  aliases: string[];
  /** Copy number `from` in an army, and later copies, cost these points. */
  repeat: { from: number; sizes: UnitSize[] } | null;
}

export interface BoxLine {
  unitId: string;
  models: number;
  /** One of the box's `halves`. */
  half: string | null;
  /** What the same sprues build instead, or the same unit in another faction. */
  altUnitIds: string[];
}

export interface CatalogBox {
  id: string;
  system: GameSystem;
  name: string;
  /** Every kind but `kit` is a set. */
  kind: BoxKind;
  year: number | null;
  barcodes: string[];
  lines: BoxLine[];
  /** The labels of a split box's two halves; empty on any other box. */
  halves: string[];
  listPriceUSD: number | null;
  listPriceGBP: number | null;
  listPriceEUR: number | null;
  /** On a box with no USD price: the usual one among boxes with the same GBP price. */
  bandPriceUSD: number | null;
  priceDate: string | null;
  /** The contents are model-labelled, and no source confirms them in full. */
  unconfirmed: boolean;
}

/** A unit fits if it is in `unitIds`, or else has all `keywords` and no `excludedKeywords`. */
export interface RegimentOption {
  leaderId: string;
  label: string;
  min: number;
  /** Null is any number. */
  max: number | null;
  keywords: string[];
  excludedKeywords: string[];
  unitIds: string[];
}

export interface LibraryPaint {
  id: string;
  brand: string;
  range: string;
  name: string;
  /** The maker's code. Codes are not unique. */
  code: string | null;
  colourHex: string;
  discontinued: boolean;
}
