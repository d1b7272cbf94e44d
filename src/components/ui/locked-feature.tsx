import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type Feature, FEATURES, TIER_NAMES } from '@contract/tiers';

import { useFeature } from '@/hooks/use-workspace';

import Button from './button';
import EmptyPanel from './empty-panel';
import Notice from './notice';

const SEE_PLANS = { label: 'See plans', onPress: (): void => router.navigate('/plans') };

/** Shows its children on a tier that has the feature. On any other, says what it does and which tier has it. */
export default function LockedFeature({
  feature,
  part,
  compact,
  children,
}: {
  feature: Feature;
  /** Words for the part of a broad feature that is locked here. */
  part?: { label: string; does: string };
  /** A notice, for use inside a section or a form, in place of a whole panel. */
  compact?: boolean;
  children?: ReactNode;
}): ReactNode {
  const unlocked = useFeature(feature);
  if (unlocked) return children;

  const { label, does, tier } = { ...FEATURES[feature], ...part };
  const shared = {
    title: label,
    message: `${does} Part of the ${TIER_NAMES[tier]} plan.`,
    testID: `locked-${feature}`,
  };
  return compact ? (
    <Notice icon="lock-outline" tone="accent" action={SEE_PLANS} {...shared} />
  ) : (
    <EmptyPanel icon="lock-outline" {...shared}>
      <Button icon="plans" {...SEE_PLANS} />
    </EmptyPanel>
  );
}
