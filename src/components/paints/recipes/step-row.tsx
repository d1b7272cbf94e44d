import type { ComponentProps, ReactNode } from 'react';

import type { RecipeStep } from '@contract/records/paints.schema';

import ControlRow from '@/components/ui/control-row';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import { useRecord } from '@/hooks/use-records';
import { canBeMatched } from '@/lib/paints/closest';
import { type Paint, rangeName } from '@/lib/paints/paint';
import { readStep, type StepStanding } from '@/lib/paints/recipes';

import Swatch from '../swatch';
import Substitute from './substitute';

const WARNINGS: Partial<Record<StepStanding, string>> = {
  'not-owned': 'Not owned',
  deleted: 'Paint deleted',
};

export default function StepRow({
  step,
  number,
  brief,
  onSubstitute,
  ...row
}: Pick<ComponentProps<typeof ControlRow>, 'onPress' | 'trailing'> & {
  step: RecipeStep;
  number: number;
  /** Leaves out the closest owned paint. */
  brief?: boolean;
  onSubstitute?: (closest: Paint) => void;
}): ReactNode {
  const { paint, standing } = readStep(step, useRecord('paint', step.paintId));
  const warning = WARNINGS[standing];
  return (
    <ControlRow
      title={paint ? `${number}. ${paint.name}` : `Step ${number}`}
      facts={paint ? rangeName(paint) : undefined}
      icon="file-document-outline"
      leading={paint && <Swatch paint={paint} />}
      badge={warning && <Pill label={warning} tone="warning" />}
      footer={step.note && <Text>{step.note}</Text>}
      testID={`row-step-${step.id}`}
      {...row}
    >
      {paint && warning && !brief && canBeMatched(paint) && <Substitute paint={paint} onUse={onSubstitute} />}
    </ControlRow>
  );
}
