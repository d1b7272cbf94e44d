import type { ReactNode } from 'react';

import RingGauge from '@/components/ui/ring-gauge';
import { useLargeText } from '@/hooks/use-layout';
import type { Budget } from '@/lib/spending/budget';
import type { Tone } from '@/theme/skins';

const TONES: Record<Budget['standing'], Tone> = { within: 'success', close: 'warning', over: 'danger' };

/** How full a budget's ring or bar is. Any spending fills that of a no-spend month. */
export function gaugeOf({ spent, limit, standing }: Budget): { value: number; max: number; tone: Tone } {
  return { value: spent, max: Math.max(spent, limit), tone: TONES[standing] };
}

export default function BudgetGauge({ budget }: { budget: Budget }): ReactNode {
  const stacked = useLargeText();
  return (
    <RingGauge
      label="Budget"
      inLine={stacked}
      figure={budget.standing === 'over' ? 'Over' : undefined}
      {...gaugeOf(budget)}
    />
  );
}
