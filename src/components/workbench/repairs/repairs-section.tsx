import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useEditor } from '@/hooks/use-editor';
import { useRecordsWhere } from '@/hooks/use-records';
import { formatCount } from '@/lib/text/counted';

import RepairDialog from './repair-dialog';
import RepairRow from './repair-row';

/** A unit's open repairs, on its own screen. */
export default function RepairsSection({ unitId }: { unitId: string }): ReactNode {
  const repairs = useRecordsWhere('repairItem', 'unitId', unitId);
  const open = repairs.filter(({ fixed }) => !fixed);
  const fixedBefore = repairs.length - open.length;
  const editor = useEditor<Saved<'repairItem'>>();
  return (
    <Section title="Repairs" icon="wrench-outline" count={open.length || undefined} testID="section-repairs">
      {open.length > 0 && (
        <RowGroup bleed>
          {open.map((repair) => (
            <RepairRow key={repair.id} repair={repair} hideUnit onPress={() => editor.open(repair)} />
          ))}
        </RowGroup>
      )}
      <Cluster justify="between">
        <Button
          kind="outlined"
          icon="plus"
          label="Flag a repair"
          onPress={() => editor.open()}
          testID="button-flag-repair"
        />
        {fixedBefore > 0 && (
          <Text variant="caption" tone="muted">
            {formatCount(fixedBefore)} fixed before
          </Text>
        )}
      </Cluster>
      {editor.isOpen && <RepairDialog repair={editor.record} unitId={unitId} onClose={editor.close} />}
    </Section>
  );
}
