export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { mark: 4, tile: 10, field: 12, card: 18, panel: 20, round: 999 } as const;

export const HAIRLINE = 1;

export const DISABLED_OPACITY = 0.45;

export const ICON = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const SIZE = {
  /** The least that anything tappable measures. */
  target: 44,
  chip: 32,
  statusChip: 96,
  bar: 6,
  header: 56,
  fabClearance: 96,
  rail: 216,
  listPane: 420,
  dialog: 560,
  content: 720,
  wideFrom: 840,
  wideContent: 1160,
} as const;
