import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import FigureRow from '@/components/ui/figure-row';
import FigureStack from '@/components/ui/figure-stack';
import Monogram from '@/components/ui/monogram';
import Pill from '@/components/ui/pill';
import Text from '@/components/ui/text';
import { SYSTEM_LABELS } from '@/constants/labels';
import { usePart } from '@/hooks/use-part';
import { describeFinished, describeNextSteps, describePoints } from '@/lib/armies/labels';
import { musterOf } from '@/lib/armies/muster';
import { armyRulesPart } from '@/lib/armies/rules';
import { type ArmyList, sheetOf } from '@/lib/armies/sheet';
import type { StockUnit } from '@/lib/armies/stock';
import { factionName } from '@/lib/catalogue/factions';
import { counted, joinFacts } from '@/lib/text/counted';
import { SIZE } from '@/theme/tokens';

import MusterBar from './muster-bar';

/** An army in any list. It reads no store, and whatever `Row` takes replaces its own choice. */
export default function ArmyRow({
  army,
  units,
  colour,
  badge,
  ...row
}: Partial<ComponentProps<typeof FigureRow>> & {
  army: ArmyList;
  /** The collection that fields it. */
  units: readonly StockUnit[];
  colour?: string;
}): ReactNode {
  const rules = usePart(armyRulesPart).data;
  // Only points and rules wait for the catalogue.
  const sheet = rules && sheetOf(army, units, rules);
  const muster = sheet ?? musterOf(army.lines, units);
  const problems = sheet?.problems.length ?? 0;
  const finished = muster.models > 0 && muster.stages.finished === muster.models;
  return (
    <FigureRow
      title={army.name}
      facts={joinFacts(
        army.factionId ? factionName(army.factionId) : SYSTEM_LABELS[army.system],
        sheet && describePoints(sheet.points),
      )}
      leading={<Monogram name={army.name} colour={colour} />}
      badge={
        <>
          {problems > 0 && <Pill label={counted(problems, 'problem')} tone="danger" />}
          {badge}
        </>
      }
      footer={
        <>
          <MusterBar stages={muster.stages} missing={muster.missing} />
          <Text variant="caption" tone={finished ? 'success' : 'muted'}>
            {describeNextSteps(muster)}
          </Text>
        </>
      }
      end={
        <FigureStack style={styles.figures}>
          <Text variant="title" tone={finished ? 'success' : 'text'}>{`${muster.completion}%`}</Text>
          <Text variant="caption" tone="muted">
            {describeFinished(muster)}
          </Text>
        </FigureStack>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ figures: { minWidth: SIZE.target } });
