import type { ReactNode } from 'react';

import Chip from '@/components/ui/chip';
import { optionsOf } from '@/components/ui/option';
import OptionDialog from '@/components/ui/option-dialog';
import { useEditor } from '@/hooks/use-editor';
import { usePreference } from '@/hooks/use-preference';
import { PAINT_ORDERS } from '@/lib/paints/arrange';
import { choicePreference } from '@/services/preferences';

export const paintOrderPreference = choicePreference('paintOrder', PAINT_ORDERS, 'name');

const ORDERS = optionsOf(PAINT_ORDERS, { name: 'Name', range: 'Range', hue: 'Hue' });

export default function SortChip(): ReactNode {
  const [order, setOrder] = usePreference(paintOrderPreference);
  const chooser = useEditor();
  return (
    <>
      <Chip icon="filter-variant" label={`By ${order}`} onPress={chooser.open} testID="chip-sort-paints" />
      {chooser.isOpen && (
        <OptionDialog
          title="Sort paints by"
          options={ORDERS}
          value={order}
          onChoose={setOrder}
          onClose={chooser.close}
        />
      )}
    </>
  );
}
