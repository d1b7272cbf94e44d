import type { ReactNode } from 'react';

import { keysOf } from '@contract/keys-of';
import { FEATURES, hasFeature, LIMITS } from '@contract/tiers';

import Section from '@/components/ui/section';

import TierTable, { type TierRow } from './tier-table';

const LIMIT_ROWS = Object.values({
  ...LIMITS,
  challenges: { ...LIMITS.challenges, label: 'challenges at a time' },
}).map((limit): TierRow => ({
  label: limit.label[0].toUpperCase() + limit.label.slice(1),
  valueFor: (tier) => (limit[tier] === Infinity ? 'No limit' : String(limit[tier])),
}));

const ON_EVERY_PLAN = [
  'Catalogue and barcode scanning',
  'Sync, backup and imports',
  'Valuation and tournament PDFs',
];

const FEATURE_ROWS = [
  ...ON_EVERY_PLAN.map((label): TierRow => ({ label, valueFor: () => true })),
  ...keysOf(FEATURES).map((feature): TierRow => ({
    label: FEATURES[feature].label,
    valueFor: (tier) => hasFeature(tier, feature),
  })),
];

export default function PlanComparison(): ReactNode {
  return (
    <>
      <Section title="Limits" icon="inventory" ruled testID="section-limits">
        <TierTable label="Limits of each plan" subject="How many" rows={LIMIT_ROWS} />
      </Section>
      <Section title="Features" icon="star-outline" ruled testID="section-features">
        <TierTable label="Features of each plan" subject="What you get" rows={FEATURE_ROWS} />
      </Section>
    </>
  );
}
