import type { ReactNode } from 'react';

import { keysOf } from '@contract/keys-of';
import { FEATURES, hasFeature, LIMITS, type Tier, TIER_NAMES, TIERS } from '@contract/tiers';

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
  'Recipes, sessions, repairs and notes',
  'Valuation and tournament PDFs',
];

/** What starts at a tier. Each tier has a table, so that the column heads are never far away. */
function featuresFrom(first: Tier): TierRow[] {
  if (first === 'free') return ON_EVERY_PLAN.map((label) => ({ label, valueFor: () => true }));
  return keysOf(FEATURES)
    .filter((feature) => FEATURES[feature].tier === first)
    .map((feature) => ({ label: FEATURES[feature].label, valueFor: (tier) => hasFeature(tier, feature) }));
}

export default function PlanComparison(): ReactNode {
  return (
    <>
      <Section title="Limits" icon="inventory" ruled testID="section-limits">
        <TierTable label="Limits of each plan" subject="How many" rows={LIMIT_ROWS} />
      </Section>
      <Section title="Features" icon="star-outline" ruled testID="section-features">
        {TIERS.map((tier) => {
          const subject = tier === 'free' ? 'On every plan' : `${TIER_NAMES[tier]} adds`;
          return <TierTable key={tier} label={subject} subject={subject} rows={featuresFrom(tier)} />;
        })}
      </Section>
    </>
  );
}
