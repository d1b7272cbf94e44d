import { updateSettings } from '@/repositories/records';

import { useSettings } from './use-records';
import { useSave } from './use-save';

/** Whether the catalogue lists legacy units. */
export function useLegacyToggle(): [boolean, (shown: boolean) => void] {
  const save = useSave();
  return [
    useSettings().showLegacyInCatalogue,
    (shown) => void save((workspace) => updateSettings(workspace, { showLegacyInCatalogue: shown })),
  ];
}
