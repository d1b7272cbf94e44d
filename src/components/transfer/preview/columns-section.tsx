import type { ReactNode } from 'react';

import Card from '@/components/ui/card';
import ChoiceChips from '@/components/ui/choice-chips';
import Notice from '@/components/ui/notice';
import type { Option } from '@/components/ui/option';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Select from '@/components/ui/select';
import { type Column, columnLabel, type SheetTarget, TARGET_COLUMNS } from '@/lib/sheets/columns';
import {
  type ColumnChoice,
  hasNameColumn,
  samplesOf,
  type SheetLayout,
  withColumn,
} from '@/lib/sheets/guess-columns';
import type { Sheet } from '@/lib/sheets/sheet';
import { counted, joinFacts } from '@/lib/text/counted';

import MeaningRow from './meaning-row';

const SAMPLE_LENGTH = 48;
const TARGETS: Option<SheetTarget>[] = [
  { value: 'units', label: 'Units' },
  { value: 'paints', label: 'Paints' },
];
const HINTS: Partial<Record<Column, string>> = {
  quantity: 'Models, times any count in the name',
  copies: 'Whole units',
  models: 'All the models in the row',
  status: 'A word for the stage',
  pricePaid: 'For the whole row',
  listPrice: 'For one copy',
};

export default function ColumnsSection({
  sheets,
  layout,
  onSheet,
  onTarget,
  onColumns,
}: {
  sheets: readonly Sheet[];
  layout: SheetLayout;
  onSheet: (sheet: Sheet) => void;
  onTarget: (target: SheetTarget) => void;
  onColumns: (columns: ColumnChoice) => void;
}): ReactNode {
  const { sheet, target, columns } = layout;
  const options = TARGET_COLUMNS[target].map((value) => ({
    value,
    label: columnLabel(value),
    facts: HINTS[value],
  }));
  const leftOut = sheet.headers.filter(
    (_, index) => !columns[index] && sheet.rows.some(({ cells }) => cells[index]),
  );
  return (
    <>
      {sheets.length > 1 && (
        <Card>
          <Select
            label="Tab"
            hint="Tabs with other columns are imported one at a time."
            options={sheets.map(({ name, rows }, value) => ({
              value,
              label: name,
              facts: counted(rows.length, 'row'),
            }))}
            value={sheets.indexOf(sheet)}
            onChange={(index) => onSheet(sheets[index])}
            testID="select-tab"
          />
        </Card>
      )}
      <Section
        title="Columns"
        icon="inventory"
        count={`${columns.filter(Boolean).length} of ${columns.length} used`}
        startFolded={sheet.hasHeader && hasNameColumn(layout)}
        testID="section-columns"
      >
        <ChoiceChips
          label="This sheet lists"
          options={TARGETS}
          value={target}
          onChange={onTarget}
          testID="chips-target"
        />
        <RowGroup bleed>
          {sheet.headers.map((header, index) => (
            <MeaningRow
              key={index}
              title={header}
              facts={
                [...new Set(samplesOf(sheet, index))].slice(0, 2).join(', ').slice(0, SAMPLE_LENGTH) ||
                'Empty'
              }
              options={options}
              value={columns[index]}
              onChoose={(column) => onColumns(withColumn(columns, index, column))}
              onClear={() => onColumns(withColumn(columns, index, null))}
              testID={`row-column-${index}`}
            />
          ))}
        </RowGroup>
      </Section>
      {leftOut.length > 0 && (
        <Notice
          title={`${counted(leftOut.length, 'column')} not imported`}
          message={joinFacts(...leftOut)}
          testID="notice-left-out"
        />
      )}
    </>
  );
}
