// Stable keys in display order. Only keys are stored; their labels are in src/constants.

export const SYSTEMS = ['primary', 'secondary'] as const;
export type GameSystem = (typeof SYSTEMS)[number];

export const STAGES = ['unbuilt', 'built', 'primed', 'painting', 'finished'] as const;
export type Stage = (typeof STAGES)[number];
export type StageCounts = Record<Stage, number>;

export const STATUSES = ['wishlist', ...STAGES] as const;
export type Status = (typeof STATUSES)[number];

export const TAGS = ['kitbashed', 'magnetized', 'printed'] as const;
export type Tag = (typeof TAGS)[number];

export const ROLES = [
  'epic-hero',
  'character',
  'hero',
  'battleline',
  'infantry',
  'mounted',
  'cavalry',
  'beast',
  'swarm',
  'monster',
  'vehicle',
  'war-machine',
  'dedicated-transport',
  'fortification',
  'manifestation',
  'terrain',
] as const;
export type Role = (typeof ROLES)[number];

export const CURRENCIES = [
  'USD',
  'GBP',
  'EUR',
  'AUD',
  'CAD',
  'CHF',
  'CZK',
  'DKK',
  'JPY',
  'NOK',
  'NZD',
  'PLN',
  'SEK',
] as const;
export type Currency = (typeof CURRENCIES)[number];

export const SPEND_SOURCES = ['publisher', 'local store', 'auction site', 'trade', 'other'] as const;
export type SpendSource = (typeof SPEND_SOURCES)[number];

export const PHOTO_PARENTS = ['unit', 'project', 'session', 'documentation', 'showcase'] as const;
export type PhotoParent = (typeof PHOTO_PARENTS)[number];

export const NOTE_KINDS = ['commission', 'magnet', 'tournament', 'campaign'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const STASH_KINDS = ['sprue', 'bit'] as const;
