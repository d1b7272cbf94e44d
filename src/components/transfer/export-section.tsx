import { type ReactNode, useState } from 'react';

import type { Exported } from '@contract/api/export.schema';
import { RECORD_TYPES } from '@contract/records/table';

import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useRecords } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import { shapeExport } from '@/lib/export/shape-export';
import { collectionCsv } from '@/lib/sheets/collection-csv';
import { counted } from '@/lib/text/counted';
import { shareFile } from '@/platform/share';

import CustomExportDialog from './custom-export-dialog';
import JobRow from './job-row';

export default function ExportSection(): ReactNode {
  const { store } = useWorkspace();
  const userId = useUser()?.id ?? null;
  const units = useRecords('ownedUnit');
  const today = useToday();
  const [choosing, setChoosing] = useState(false);

  function shareJson(exported: Exported): Promise<void> {
    return shareFile({
      title: `Sprueborn export ${today}`,
      kind: 'json',
      content: JSON.stringify(exported, null, 2),
    });
  }

  return (
    <Section title="Export" icon="share-variant-outline" ruled foldable={false}>
      <JobRow
        icon="inventory"
        title="Collection as CSV"
        facts={units.length > 0 ? `${counted(units.length, 'row')}, for any spreadsheet` : 'Add a unit first'}
        disabled={units.length === 0}
        job={() =>
          shareFile({ title: `Sprueborn collection ${today}`, kind: 'csv', content: collectionCsv(units) })
        }
        testID="button-export-csv"
      />
      <JobRow
        icon="file-document-outline"
        title="Everything as JSON"
        facts="Plain records, for other programs"
        job={() => shareJson(shapeExport(store.records, RECORD_TYPES, userId))}
        testID="button-export-json"
      />
      <Row
        icon="filter-variant"
        title="Custom export"
        facts={userId ? 'Choose the record types to save as JSON' : 'Sign in to choose the record types'}
        chevron
        onPress={() => setChoosing(true)}
        testID="button-export-custom"
      />
      {choosing && <CustomExportDialog onExport={shareJson} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
