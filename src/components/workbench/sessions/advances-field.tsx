import type { ReactNode } from 'react';

import { sumStages } from '@contract/records/unit-progress';
import { STAGES } from '@contract/vocabulary';

import ControlRow from '@/components/ui/control-row';
import Field from '@/components/ui/field';
import RowGroup from '@/components/ui/row-group';
import StageMark from '@/components/ui/stage-mark';
import Stepper from '@/components/ui/stepper';
import { STATUS_LABELS } from '@/constants/labels';
import { useSubjectUnits } from '@/hooks/use-subject';
import { nextStatus } from '@/lib/collection/moves';
import type { Subject } from '@/lib/sessions/session-form';
import { formatCount } from '@/lib/text/counted';
import type { Advances } from '@/repositories/batches';

function tapHint(count: number, held: number): string {
  if (count >= held) return 'Tap for none';
  return held === 1 ? 'Tap for 1 model' : `Tap for all ${formatCount(held)}`;
}

/** Asks how many of a subject's models a session took on from each stage. */
export default function AdvancesField({
  subject,
  value,
  onChange,
}: {
  subject: Subject;
  value: Advances;
  onChange: (advances: Advances) => void;
}): ReactNode {
  const stages = sumStages(useSubjectUnits(subject));
  const rows = STAGES.flatMap((from) => {
    const to = nextStatus(from);
    const held = stages[from];
    if (!to || held === 0) return [];
    const count = value[from] ?? 0;
    const step = `${STATUS_LABELS[from]} to ${STATUS_LABELS[to]}`;
    const choose = (models: number): void => onChange({ ...value, [from]: models });
    return (
      <ControlRow
        key={from}
        leading={<StageMark status={to} />}
        title={step}
        facts={tapHint(count, held)}
        onPress={() => choose(count < held ? held : 0)}
        trailing={
          <Stepper
            label={`models from ${step}`}
            value={count}
            max={held}
            onChange={choose}
            testID={`stepper-${from}`}
          />
        }
        testID={`row-advance-${from}`}
      />
    );
  });
  return (
    rows.length > 0 && (
      <Field label="Move models on">
        <RowGroup bleed>{rows}</RowGroup>
      </Field>
    )
  );
}
