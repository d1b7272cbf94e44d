import { router } from 'expo-router';

import type { Status } from '@contract/vocabulary';

import { factionLink, unitLink } from '@/components/collection/links';
import { STATUS_LABELS } from '@/constants/labels';
import type { CatalogBox } from '@/data/types';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { useSave } from '@/hooks/use-save';
import type { BoxItem } from '@/lib/catalogue/box-contents';
import { describeContents } from '@/lib/catalogue/entry-facts';
import { counted } from '@/lib/text/counted';
import { addBox, addUnit, type BoxOptions, type NewUnit, type Purchase } from '@/repositories/add-units';

/** Each resolves to whether it was saved, having told the user either way. */
export interface Adding {
  unit(unit: NewUnit, purchase?: Purchase | null): Promise<boolean>;
  box(box: CatalogBox, items: readonly BoxItem[], options: BoxOptions): Promise<boolean>;
}

function added(name: string, status: Status = 'unbuilt'): string {
  if (status === 'wishlist') return `${name} added to your wishlist`;
  return status === 'unbuilt' ? `${name} added` : `${name} added as ${STATUS_LABELS[status]}`;
}

/** Adds with Undo, and turns Collection to the system of what was added, so that it is there on return. */
export function useAdding(): Adding {
  const save = useSave();
  const [, browse] = useBrowsedSystem();
  return {
    unit: async (unit, purchase) => {
      const saved = await save((workspace) => addUnit(workspace, unit, purchase), {
        done: `${added(unit.name, unit.status)} · ${counted(unit.models, 'model')}`,
        undo: true,
        action: (id) => ({ label: 'Open', onPress: () => router.push(unitLink(id)) }),
      });
      if (saved) browse(unit.system);
      return Boolean(saved);
    },
    box: async (box, items, options) => {
      const saved = await save((workspace) => addBox(workspace, box, items, options), {
        done: `${added(box.name, options.status)} · ${describeContents(items)}`,
        undo: true,
        action: { label: 'Open', onPress: () => router.push(factionLink(items[0].unit.factionId)) },
      });
      if (saved) browse(box.system);
      return Boolean(saved);
    },
  };
}
