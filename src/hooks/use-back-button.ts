import { useEffect, useEffectEvent } from 'react';

import { takeBackButton } from '@/platform/back-button';

/** While `active`, Android's or the browser's Back calls `onBack` and stays on the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => (active ? takeBackButton(() => goBack()) : undefined), [active]);
}
