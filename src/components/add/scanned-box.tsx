import { type ReactNode, useEffect } from 'react';

import Notice from '@/components/ui/notice';
import { useBoxByBarcode } from '@/hooks/use-box-by-barcode';
import type { Catalogue } from '@/lib/catalogue/catalogue';

import AddBoxDialog from './add-box-dialog';
import { searchInstead } from './search-instead';

/** Opens the box that a code names, or hands an unknown code to the search field. */
export default function ScannedBox({
  code,
  catalogue,
  onClose,
}: {
  code: string;
  catalogue: Catalogue;
  onClose: () => void;
}): ReactNode {
  const box = useBoxByBarcode(code, catalogue);

  useEffect(() => {
    if (!box) searchInstead(code);
  }, [box, code]);

  if (!box) return null;
  const taught = !box.barcodes.includes(code) && (
    <Notice
      message="You chose this box for this code."
      action={{ label: 'Change', onPress: () => searchInstead(code) }}
    />
  );
  return <AddBoxDialog box={box} catalogue={catalogue} status="unbuilt" notice={taught} onClose={onClose} />;
}
