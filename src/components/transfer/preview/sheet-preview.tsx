import { type ReactNode, useState } from 'react';

import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import Screen from '@/components/ui/screen';
import { usePart } from '@/hooks/use-part';
import { paintMatcherPart } from '@/lib/matching/match-paint';
import type { UnitMatcher } from '@/lib/matching/match-unit';
import { guessTarget, type SheetTarget } from '@/lib/sheets/columns';
import { guessColumns, type SheetLayout } from '@/lib/sheets/guess-columns';
import type { Sheet } from '@/lib/sheets/sheet';

import ColumnsSection from './columns-section';
import PaintSheetPreview from './paint-sheet-preview';
import UnitSheetPreview from './unit-sheet-preview';

function layoutOf(
  sheet: Sheet,
  matcher: UnitMatcher,
  target: SheetTarget = guessTarget(sheet.headers),
): SheetLayout {
  return { sheet, target, columns: guessColumns(sheet, target, matcher) };
}

function WithPaintLibrary({ layout, children }: { layout: SheetLayout; children: ReactNode }): ReactNode {
  const { data: matchPaint, failed, retry } = usePart(paintMatcherPart);
  if (matchPaint)
    return (
      <PaintSheetPreview layout={layout} matchPaint={matchPaint}>
        {children}
      </PaintSheetPreview>
    );
  return (
    <Screen title="Import paints" back="/transfer">
      {failed ? (
        <ErrorPanel message="The paint library could not load. Check your connection." onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export default function SheetPreview({
  sheets,
  matcher,
}: {
  sheets: readonly Sheet[];
  matcher: UnitMatcher;
}): ReactNode {
  const [layout, setLayout] = useState(() => layoutOf(sheets[0], matcher));
  const columns = (
    <ColumnsSection
      sheets={sheets}
      layout={layout}
      onSheet={(sheet) => setLayout(layoutOf(sheet, matcher))}
      onTarget={(target) => setLayout(layoutOf(layout.sheet, matcher, target))}
      onColumns={(chosen) => setLayout({ ...layout, columns: chosen })}
    />
  );
  // Answers and ticks belong to one tab.
  const key = layout.sheet.name;
  return layout.target === 'paints' ? (
    <WithPaintLibrary key={key} layout={layout}>
      {columns}
    </WithPaintLibrary>
  ) : (
    <UnitSheetPreview key={key} layout={layout} matcher={matcher}>
      {columns}
    </UnitSheetPreview>
  );
}
