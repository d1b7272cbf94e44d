import type { ReactNode } from 'react';

import { type Feature, FEATURES, TIER_NAMES } from '@contract/tiers';

import Pill from '@/components/ui/pill';
import type { Tone } from '@/theme/skins';

/** Names the tier that unlocks a row. */
export default function TierPill({ feature, tone }: { feature: Feature; tone?: Tone }): ReactNode {
  return <Pill icon="lock-outline" label={TIER_NAMES[FEATURES[feature].tier]} tone={tone} />;
}
