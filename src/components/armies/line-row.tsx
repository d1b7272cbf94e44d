import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import FigureRow from '@/components/ui/figure-row';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import type { Entry } from '@/lib/armies/entries';
import { describeNextSteps, describePoints, marksOf } from '@/lib/armies/labels';
import type { Problem } from '@/lib/armies/validate';
import { counted, joinFacts } from '@/lib/text/counted';
import { roleGlyph } from '@/theme/glyphs';
import { SIZE, SPACE } from '@/theme/tokens';

import MusterBar from './muster-bar';
import ProblemNotes from './problem-notes';

export default function LineRow({
  entry,
  problems,
  ...row
}: Partial<ComponentProps<typeof FigureRow>> & { entry: Entry; problems: readonly Problem[] }): ReactNode {
  const { id, name, role, models, cost, unit } = entry;
  return (
    <FigureRow
      title={name}
      facts={joinFacts(
        entry.nickname,
        counted(models, 'model'),
        describeNextSteps(entry),
        unit?.legacy && 'Legacy',
      )}
      icon={role ? roleGlyph(role) : 'armies'}
      badge={marksOf(entry).map((mark) => (
        <Pill key={mark} label={mark} tone="accent" />
      ))}
      footer={
        <>
          <MusterBar stages={entry.stages} missing={entry.missing} />
          <ProblemNotes problems={problems} />
        </>
      }
      end={
        <Text variant="label" tone={cost === null ? 'muted' : 'text'} style={styles.points}>
          {cost === null ? 'No points' : describePoints(cost)}
        </Text>
      }
      testID={`row-line-${id}`}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ points: { minWidth: SIZE.target + SPACE.sm, textAlign: 'right' } });
