import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { TIER_NAMES, TIERS } from '@contract/tiers';

import { useTier } from '@/hooks/use-workspace';
import { notify } from '@/services/feedback';

/** Says why features have just locked, and that nothing was lost. It draws nothing. */
export default function DowngradeWatch(): ReactNode {
  const tier = useTier();
  const last = useRef(tier);
  useEffect(() => {
    if (TIERS.indexOf(tier) < TIERS.indexOf(last.current)) {
      notify(`Your ${TIER_NAMES[last.current]} plan has ended. Every record is kept.`, {
        action: { label: 'Plans', onPress: () => router.navigate('/plans') },
      });
    }
    last.current = tier;
  }, [tier]);
  return null;
}
