import type { ReactNode } from 'react';

import Columns from '@/components/ui/columns';
import Screen from '@/components/ui/screen';

import BackupSection from './backup-section';
import ExportSection from './export-section';
import ImportSection from './import-section';

export default function TransferScreen(): ReactNode {
  return (
    <Screen title="Import/Export" back="/more" wide testID="screen-transfer">
      <Columns
        first={<ImportSection />}
        second={
          <>
            <BackupSection />
            <ExportSection />
          </>
        }
      />
    </Screen>
  );
}
