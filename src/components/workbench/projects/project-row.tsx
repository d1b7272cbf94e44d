import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Saved } from '@contract/records/table';

import FigureRow from '@/components/ui/figure-row';
import Monogram from '@/components/ui/monogram';
import StageBar from '@/components/ui/stage-bar';
import Text from '@/components/ui/text';
import { useSubjectSessions } from '@/hooks/use-subject';
import { useUnits } from '@/hooks/use-units';
import { percentFinished, tallyFacts, tallyOf } from '@/lib/collection/tally';
import { formatHours } from '@/lib/sessions/durations';
import { totalMinutes } from '@/lib/sessions/painting-time';
import { joinFacts } from '@/lib/text/counted';
import { SIZE } from '@/theme/tokens';

export default function ProjectRow({
  project,
  ...row
}: Partial<ComponentProps<typeof FigureRow>> & { project: Saved<'project'> }): ReactNode {
  const tally = tallyOf(useUnits(project.unitIds));
  const minutes = totalMinutes(useSubjectSessions({ projectId: project.id }));
  return (
    <FigureRow
      leading={<Monogram name={project.name} />}
      title={project.name}
      facts={joinFacts(tallyFacts(tally), minutes > 0 && formatHours(minutes))}
      footer={<StageBar counts={tally.stages} />}
      end={
        <Text variant="heading" tone="accent" style={styles.percent}>
          {percentFinished(tally)}%
        </Text>
      }
      {...row}
    />
  );
}

// One width for every figure, so that the rows' stage bars end in line.
const styles = StyleSheet.create({ percent: { minWidth: SIZE.target, textAlign: 'right' } });
