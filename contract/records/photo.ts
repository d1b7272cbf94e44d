import type { Feature } from '@contract/tiers';
import type { PhotoParent } from '@contract/vocabulary';

import type { RecordEntry } from './entry';
import type { PhotoFields } from './photo.schema';

export const PHOTO_KINDS = {
  documentation: { parent: 'ownedUnit', needs: null },
  unit: { parent: 'ownedUnit', needs: 'photos' },
  project: { parent: 'project', needs: 'photos' },
  session: { parent: 'session', needs: 'photos' },
  showcase: { parent: 'ownedUnit', needs: 'showcases' },
} as const satisfies Record<PhotoParent, { parent: string; needs: Feature | null }>;

export const photo: RecordEntry<PhotoFields> = {
  plural: 'photos',
  label: 'Photos',
  defaults: { parentType: 'documentation', parentId: '', width: 1, height: 1, takenAt: '', caption: '' },
  groups: { parent: ['parentType', 'parentId'] },
  parent: ({ parentType, parentId }) => ({ type: PHOTO_KINDS[parentType].parent, id: parentId }),
  usage: ({ parentType, parentId }) =>
    parentType === 'documentation' ? { limit: 'documentationPhotos', amount: 1, per: parentId } : null,
  needs: (after, before) =>
    after.parentType === before?.parentType ? null : PHOTO_KINDS[after.parentType].needs,
};
