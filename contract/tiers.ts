export const TIERS = ['free', 'premium', 'hero'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', premium: 'Premium', hero: 'Hero' };

export const LIMITS = {
  units: { label: 'units', free: 40, premium: Infinity, hero: Infinity },
  armies: { label: 'armies', free: 5, premium: Infinity, hero: Infinity },
  stashItems: { label: 'stash items', free: 20, premium: Infinity, hero: Infinity },
  paints: { label: 'paints', free: 40, premium: Infinity, hero: Infinity },
  spendEntries: { label: 'spending entries', free: 25, premium: Infinity, hero: Infinity },
  friends: { label: 'friends', free: 3, premium: Infinity, hero: Infinity },
  challenges: { label: 'challenge at a time', free: 1, premium: 1, hero: Infinity },
  documentationPhotos: { label: 'documentation photos a unit', free: 10, premium: 10, hero: 10 },
} as const satisfies Record<string, { label: string } & Record<Tier, number>>;
export type LimitName = keyof typeof LIMITS;

export const FEATURES = {
  photos: {
    tier: 'premium',
    label: 'Unlimited photos',
    does: 'Add photos to units, projects and painting sessions.',
  },
  gallery: { tier: 'premium', label: 'Painted gallery', does: 'See every finished unit in one gallery.' },
  projects: {
    tier: 'premium',
    label: 'Batch projects',
    does: 'Move a batch of units on together, with a photo timeline.',
  },
  purchaseSources: {
    tier: 'premium',
    label: 'Purchase sources',
    does: 'Record where each purchase came from.',
  },
  publicArmies: {
    tier: 'premium',
    label: 'Public armies',
    does: 'Share an army by a link that anyone can open.',
  },
  lending: { tier: 'premium', label: 'Lending', does: 'Lend armies to friends and see what is out.' },
  challengeLibrary: { tier: 'hero', label: 'Challenge library', does: 'Join every seasonal challenge.' },
  armyRecipes: { tier: 'hero', label: 'Army recipes', does: 'Share one paint recipe across a whole army.' },
  weeklyNudge: { tier: 'hero', label: 'Weekly nudge', does: 'Get a weekly reminder to pick up a brush.' },
  spendingCharts: {
    tier: 'hero',
    label: 'Spending charts',
    does: 'See spending by month, source and faction.',
  },
  budgetGoals: { tier: 'hero', label: 'Budget goals', does: 'Set a monthly budget and track it.' },
  advancedStats: {
    tier: 'hero',
    label: 'Advanced stats',
    does: 'Predict when the backlog ends, chart your speed and factions, and share a monthly recap.',
  },
  showcases: {
    tier: 'hero',
    label: 'Showcases',
    does: 'Show finished models to friends or the community, at full resolution.',
  },
  leaderboards: { tier: 'hero', label: 'Leaderboards', does: 'Race your friends by month and by challenge.' },
  nicknames: { tier: 'hero', label: 'Custom unit names', does: 'Give any unit a name of its own.' },
  heroLook: {
    tier: 'hero',
    label: 'Skin, colours and icons',
    does: 'Use the Voidglass skin, your own faction colours and alternate app icons.',
  },
} as const satisfies Record<string, { tier: Tier; label: string; does: string }>;
export type Feature = keyof typeof FEATURES;

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(FEATURES[feature].tier);
}

/** Why a tier does not allow a change. */
export type Refusal = { limit: LimitName } | { feature: Feature };

/** The cheapest tier that lifts a refusal, or null when it holds on every tier. */
export function tierThatLifts(refusal: Refusal, current: Tier): Tier | null {
  if ('feature' in refusal) return FEATURES[refusal.feature].tier;
  const limit = LIMITS[refusal.limit];
  return TIERS.find((tier) => limit[tier] > limit[current]) ?? null;
}

export function describeRefusal(refusal: Refusal, tier: Tier): string {
  if ('feature' in refusal) {
    const feature = FEATURES[refusal.feature];
    return `${feature.label}: part of the ${TIER_NAMES[feature.tier]} plan.`;
  }
  const limit = LIMITS[refusal.limit];
  const holder = tierThatLifts(refusal, tier) ? `The ${TIER_NAMES[tier]} plan` : 'Every plan';
  return `${holder} holds ${limit[tier]} ${limit.label}.`;
}

export class TierError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, tier: Tier) {
    super(describeRefusal(refusal, tier));
    this.name = 'TierError';
    this.refusal = refusal;
  }
}
