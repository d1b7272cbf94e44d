import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useStore } from 'zustand';

import {
  describeRefusal,
  FEATURES,
  LIMITS,
  type Refusal,
  type Tier,
  TIER_NAMES,
  tierThatLifts,
} from '@contract/tiers';

import { WorkspaceContext } from '@/hooks/use-workspace';
import { dismissUpgrade, feedback } from '@/services/feedback';

import DialogFrame from '../dialog-frame';
import Text from '../text';

function wayForward(refusal: Refusal, lifting: Tier | null): string {
  if ('feature' in refusal) return FEATURES[refusal.feature].does;
  return lifting
    ? `${TIER_NAMES[lifting]} has no such limit. Everything that you already have stays as it is.`
    : 'Remove one to make room.';
}

function openPlans(): void {
  dismissUpgrade();
  router.navigate('/plans');
}

export default function UpgradePrompt({ refusal }: { refusal: Refusal }): ReactNode {
  const known = use(WorkspaceContext)?.tier ?? 'free';
  // The server may learn that a plan has lapsed before this device does.
  const tier = 'limit' in refusal && LIMITS[refusal.limit][known] === Infinity ? 'free' : known;
  const lifting = tierThatLifts(refusal, tier);
  const outcome = useStore(feedback, (state) => state.refusalOutcome);
  return (
    <DialogFrame
      title={lifting ? `Upgrade to ${TIER_NAMES[lifting]}` : 'Limit reached'}
      dismissLabel={lifting ? 'Not now' : 'Close'}
      onClose={dismissUpgrade}
      action={
        lifting
          ? { label: 'See plans', icon: 'plans', onPress: openPlans, testID: 'button-see-plans' }
          : undefined
      }
      testID="dialog-upgrade"
    >
      <Text variant="strong">{describeRefusal(refusal, tier)}</Text>
      <Text tone="muted">{outcome ?? wayForward(refusal, lifting)}</Text>
    </DialogFrame>
  );
}
