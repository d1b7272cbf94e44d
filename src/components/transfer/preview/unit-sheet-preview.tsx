import { type ReactNode, useState } from 'react';

import { sumStages } from '@contract/records/unit-progress';
import type { Status } from '@contract/vocabulary';

import { goToTab } from '@/components/ui/go-to-tab';
import StageBar from '@/components/ui/stage-bar';
import StageLegend from '@/components/ui/stage-legend';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { useRecords, useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useFeature } from '@/hooks/use-workspace';
import { type UnitPick, usesOf, withTicks } from '@/lib/imports/plan';
import { planUnitSheet, type SheetChoices, type UnitSheetPlan } from '@/lib/imports/plan-unit-sheet';
import type { UnitMatcher } from '@/lib/matching/match-unit';
import { hasNameColumn, type SheetLayout } from '@/lib/sheets/guess-columns';
import type { Conventions } from '@/lib/sheets/questions';
import type { Sheet } from '@/lib/sheets/sheet';
import { counted } from '@/lib/text/counted';
import { importUnits } from '@/repositories/imports';

import PreviewFrame from './preview-frame';
import SheetQuestions from './sheet-questions';
import SheetSummary from './sheet-summary';
import { useChoices } from './use-choices';
import { useMatching } from './use-matching';

/** A hook of its own, so that a tick does not read the whole sheet again. */
function usePlan(sheet: Sheet, matcher: UnitMatcher, choices: SheetChoices): UnitSheetPlan {
  const units = useRecords('ownedUnit');
  const { currency } = useSettings();
  const hasNicknames = useFeature('nicknames');
  return planUnitSheet(sheet, matcher, { units, currency, hasNicknames }, choices);
}

export default function UnitSheetPreview({
  layout,
  matcher,
  children,
}: {
  layout: SheetLayout;
  matcher: UnitMatcher;
  children: ReactNode;
}): ReactNode {
  const save = useSave();
  const [browsed, browse] = useBrowsedSystem();
  const [answers, setAnswers] = useState<Partial<Conventions>>({});
  const [stages, chooseStages] = useChoices<string, Status>();
  const [picks, pick] = useChoices<string, UnitPick>();
  const [ticks, tick] = useChoices<number, boolean>();

  const plan = usePlan(layout.sheet, matcher, { columns: layout.columns, answers, stages, picks });
  const rows = withTicks(plan.rows, ticks);
  const matching = useMatching(rows, pick);
  const joining = usesOf(rows);
  const counts = sumStages(
    rows.flatMap(({ ticked, unit }) => (ticked && unit?.stages ? { stages: unit.stages } : [])),
  );

  function view(): void {
    const systems = rows.flatMap(({ ticked, unit }) => (ticked && unit?.system) || []);
    if (!systems.includes(browsed)) browse(systems[0]);
    goToTab('/');
  }

  return (
    <PreviewFrame
      {...matching}
      title="Import units"
      limit="units"
      onTicks={tick}
      confirmLabel={`Import ${counted(joining, 'unit')}`}
      blocker={
        (!hasNameColumn(layout) && 'Under Columns, choose the one that names the units.') ||
        (plan.unanswered > 0 && `Answer ${counted(plan.unanswered, 'question')} above first.`) ||
        (joining === 0 && 'Tick at least one row.')
      }
      onConfirm={() =>
        save((workspace) => importUnits(workspace, rows), {
          done: `${counted(joining, 'unit')} imported`,
          undo: true,
          action: { label: 'View', onPress: view },
        })
      }
    >
      <SheetSummary rows={rows}>
        <StageBar counts={counts} thick />
        <StageLegend counts={counts} />
      </SheetSummary>
      {children}
      <SheetQuestions
        plan={plan}
        answers={answers}
        onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
        onStages={chooseStages}
      />
    </PreviewFrame>
  );
}
