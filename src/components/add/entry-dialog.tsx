import type { ComponentProps, ReactNode } from 'react';

import { type CatalogueEntry, isBox } from '@/lib/catalogue/catalogue-search';

import AddBoxDialog from './add-box-dialog';
import AddUnitDialog from './add-unit-dialog';

/** Previews a box or a unit before it is added. */
export default function EntryDialog({
  entry,
  ...dialog
}: Omit<ComponentProps<typeof AddBoxDialog>, 'box'> & { entry: CatalogueEntry }): ReactNode {
  if (isBox(entry)) return <AddBoxDialog box={entry} {...dialog} />;
  const { catalogue, status, onClose } = dialog;
  return <AddUnitDialog unit={entry} catalogue={catalogue} status={status} onClose={onClose} />;
}
