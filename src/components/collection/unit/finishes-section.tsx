import { type ReactNode, useState } from 'react';

import type { Finish } from '@contract/records/collection.schema';

import DateDialog from '@/components/ui/date-dialog';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { dayLabel } from '@/lib/dates/labels';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { redateFinish } from '@/repositories/units';
import { ICON } from '@/theme/tokens';

export default function FinishesSection({ unit }: { unit: OwnedUnit }): ReactNode {
  const save = useSave();
  const today = useToday();
  const [dating, setDating] = useState<Finish>();

  function redate({ date }: Finish, to: string | null): void {
    void save((workspace) => redateFinish(workspace, unit.id, date, to), {
      done: 'Date changed',
      undo: true,
    });
  }

  return (
    <Section
      ruled
      title="Finish dates"
      icon="check-circle-outline"
      count={`${formatCount(unit.stages.finished)} of ${formatCount(unit.models)}`}
      testID="section-finishes"
    >
      {unit.finishes.map((finish, index) => (
        <Row
          key={index}
          title={finish.date ? dayLabel(finish.date) : 'Long ago'}
          facts={joinFacts(counted(finish.models, 'model'), !finish.date && 'not counted in your pace')}
          end={<Icon name="calendar" size={ICON.md} tone="muted" />}
          onPress={() => setDating(finish)}
        />
      ))}
      {dating && (
        <DateDialog
          title="Finished on"
          value={dating.date}
          latest={today}
          clearLabel="Long ago"
          onChange={(day) => redate(dating, day)}
          onClear={() => redate(dating, null)}
          onClose={() => setDating(undefined)}
        />
      )}
    </Section>
  );
}
