import type { ComponentProps, ReactNode } from 'react';

import FewRows from '@/components/ui/few-rows';
import Notice from '@/components/ui/notice';
import PartGate from '@/components/ui/part-gate';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useHasShown } from '@/hooks/use-has-shown';
import { useRecords } from '@/hooks/use-records';
import {
  canBeMatched,
  closestOwned,
  describeDifference,
  equivalentsOf,
  type PaintMatch,
} from '@/lib/paints/closest';
import { paintLibraryPart } from '@/lib/paints/library';
import { type Paint, paintFacts } from '@/lib/paints/paint';

import LibraryRow from './library-row';
import PaintRow from './paint-row';
import Swatch from './swatch';
import { useOpenPaint } from './use-open-paint';

const CLOSEST = 3;

function rowOf({ paint, difference }: PaintMatch, target: Paint): ComponentProps<typeof PaintRow> {
  return {
    paint,
    leading: <Swatch paint={paint} beside={target.colourHex} />,
    facts:
      `${describeDifference(difference)} · ΔE\u00A0${difference.toFixed(1)}\n${paintFacts(paint)}`.trim(),
  };
}

function ClosestOwned({ paint }: { paint: Paint }): ReactNode {
  const { open } = useOpenPaint();
  const matches = closestOwned(paint, useRecords('paint'), CLOSEST);
  return (
    <Section title="Closest paint I own" icon="water-outline" ruled testID="section-closest">
      {matches.map((match) => (
        <PaintRow
          key={match.paint.id}
          chevron
          onPress={() => open(match.paint.id)}
          testID={`row-closest-${match.paint.id}`}
          {...rowOf(match, paint)}
        />
      ))}
      {matches.length === 0 && <Row title="Nothing like it" facts="You own no other paint of this finish." />}
    </Section>
  );
}

function Equivalents({ paint, library }: { paint: Paint; library: readonly Paint[] }): ReactNode {
  const matches = equivalentsOf(paint, library);
  return (
    <Section
      title="In other brands"
      icon="transfer"
      count={matches.length}
      ruled
      testID="section-equivalents"
    >
      <FewRows
        items={matches}
        renderRow={(match) => <LibraryRow key={match.paint.id} {...rowOf(match, paint)} />}
      />
    </Section>
  );
}

/** What could stand in for a paint: from the user's own desk, and from each other brand. */
export default function PaintMatches({ paint }: { paint: Paint }): ReactNode {
  // The whole library is compared only once the user's own paints are on the screen.
  const opened = useHasShown();
  if (!canBeMatched(paint)) {
    return (
      <Notice
        message={
          paint.colourHex
            ? 'A medium or varnish has no colour to match.'
            : 'This paint has no colour yet. Give it one to see what comes closest.'
        }
      />
    );
  }
  return (
    <>
      <ClosestOwned paint={paint} />
      <Text variant="caption" tone="muted" centred>
        Colours are approximate, so try a match on a spare bit first. Only paints of the same finish are
        compared, and a lower ΔE is closer.
      </Text>
      {opened && (
        <PartGate part={paintLibraryPart}>
          {({ paints }) => <Equivalents paint={paint} library={paints} />}
        </PartGate>
      )}
    </>
  );
}
