import type { ReactNode } from 'react';

import Swatch from '@/components/paints/swatch';
import { goToTab } from '@/components/ui/go-to-tab';
import { workbenchLink } from '@/components/workbench/links';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { usesOf, withTicks } from '@/lib/imports/plan';
import { type PaintRow, planPaintSheet } from '@/lib/imports/plan-paint-sheet';
import type { PaintMatcher } from '@/lib/matching/match-paint';
import { hasNameColumn, type SheetLayout } from '@/lib/sheets/guess-columns';
import { counted } from '@/lib/text/counted';
import { importPaints } from '@/repositories/imports';

import PreviewFrame from './preview-frame';
import { groupsOf } from './row-groups';
import SheetSummary from './sheet-summary';
import { useChoices } from './use-choices';

function usePlan({ sheet, columns }: SheetLayout, matchPaint: PaintMatcher): PaintRow[] {
  const paints = useRecords('paint');
  return planPaintSheet(sheet, matchPaint, paints, columns);
}

export default function PaintSheetPreview({
  layout,
  matchPaint,
  children,
}: {
  layout: SheetLayout;
  matchPaint: PaintMatcher;
  children: ReactNode;
}): ReactNode {
  const save = useSave();
  const [ticks, tick] = useChoices<number, boolean>();
  const rows = withTicks(usePlan(layout, matchPaint), ticks);
  const joining = counted(usesOf(rows), 'paint');

  return (
    <PreviewFrame
      title="Import paints"
      groups={groupsOf(rows, 'Paints')}
      limit="paints"
      onTicks={tick}
      endOf={({ paint }) => <Swatch paint={paint} size="small" />}
      confirmLabel={`Import ${joining}`}
      blocker={
        hasNameColumn(layout)
          ? usesOf(rows) === 0 && 'No new paint is ticked.'
          : 'Under Columns, choose the one that names the paints.'
      }
      onConfirm={() =>
        save((workspace) => importPaints(workspace, rows), {
          done: `${joining} imported`,
          undo: true,
          action: { label: 'View', onPress: () => goToTab(workbenchLink('paints')) },
        })
      }
    >
      <SheetSummary rows={rows} />
      {children}
    </PreviewFrame>
  );
}
