import type { ReactNode } from 'react';

import LockedFeature from '@/components/ui/locked-feature';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';

import AppIconChoice from './app-icon-choice';
import FactionColoursRow from './faction-colours-row';
import ThemeChoice from './theme-choice';

export default function LookSection(): ReactNode {
  return (
    <Section title="Look" icon="water-outline" foldable={false}>
      <ThemeChoice />
      <AppIconChoice />
      <LockedFeature compact feature="heroLook">
        <RowGroup bleed>
          <FactionColoursRow />
        </RowGroup>
      </LockedFeature>
    </Section>
  );
}
