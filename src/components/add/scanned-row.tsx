import type { ReactNode } from 'react';

import EntryRow from '@/components/catalogue/entry-row';
import { useBoxByBarcode } from '@/hooks/use-box-by-barcode';
import type { Catalogue } from '@/lib/catalogue/catalogue';

/** A box that was scanned earlier, which opens again for a second copy. */
export default function ScannedRow({
  code,
  catalogue,
  onPress,
}: {
  code: string;
  catalogue: Catalogue;
  onPress: () => void;
}): ReactNode {
  const box = useBoxByBarcode(code, catalogue);
  return (
    box && (
      <EntryRow
        entry={box}
        catalogue={catalogue}
        chevron
        onPress={onPress}
        testID={`row-scanned-${box.id}`}
      />
    )
  );
}
