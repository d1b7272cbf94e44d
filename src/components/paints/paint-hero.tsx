import type { ReactNode } from 'react';

import NotSyncedPill from '@/components/account/not-synced-pill';
import Chip from '@/components/ui/chip';
import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import Pill from '@/components/ui/pill';
import { FINISH_LABELS, finishOf } from '@/lib/paints/finish';
import { type Paint, paintFacts } from '@/lib/paints/paint';

import Swatch from './swatch';
import { useStanding } from './use-standing';

const CHOICES = [
  { value: 'owned', icon: 'plus', label: 'I own this' },
  { value: 'wanted', icon: 'star-outline', label: 'I want this' },
] as const;

export default function PaintHero({ paint }: { paint: Paint }): ReactNode {
  const [standing, setStanding] = useStanding(paint);
  return (
    <HeroCard
      title={paint.name}
      subtitle={paintFacts(paint)}
      leading={<Swatch paint={paint} size="large" />}
      pills={
        <>
          <Pill label={FINISH_LABELS[finishOf(paint)]} />
          {paint.colourHex && <Pill label={paint.colourHex.toUpperCase()} />}
          <NotSyncedPill type="paint" id={paint.id} />
        </>
      }
      testID="hero-paint"
    >
      <Cluster>
        {CHOICES.map(({ value, ...chip }) => (
          <Chip key={value} radio checked={standing === value} onPress={() => setStanding(value)} {...chip} />
        ))}
      </Cluster>
    </HeroCard>
  );
}
