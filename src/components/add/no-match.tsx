import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import { UNKNOWN_BOX_MESSAGE } from '@/lib/catalogue/barcodes';
import { factionName } from '@/lib/catalogue/factions';

export default function NoMatch({
  code,
  factionId,
  onAllFactions,
  onUnknownCode,
}: {
  /** Set when what was typed is a barcode. */
  code: string | null;
  factionId: string | null;
  onAllFactions: () => void;
  onUnknownCode: (code: string) => void;
}): ReactNode {
  if (code) {
    return (
      <EmptyPanel icon="barcode-scan" title="Unknown barcode" message={UNKNOWN_BOX_MESSAGE}>
        <Button label="Search by name" onPress={() => onUnknownCode(code)} />
      </EmptyPanel>
    );
  }
  return (
    <EmptyPanel
      icon="magnify"
      title="No match"
      message={
        factionId ? `Only ${factionName(factionId)} was searched.` : 'Try fewer words, or add it yourself.'
      }
      testID="panel-no-match"
    >
      {factionId ? <Button label="Search every faction" onPress={onAllFactions} /> : null}
    </EmptyPanel>
  );
}
