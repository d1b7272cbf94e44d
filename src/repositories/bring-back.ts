import { isRecordType } from '@contract/records/table';

import type { DeletedRecord } from '@/lib/collection/deleted';

import { commit, type Committed, type Workspace } from './commit';

/** Deleted records of any types. A photo, recipe or repair shows only with what it belongs to, so that comes too. */
export function bringBack(workspace: Workspace, deleted: readonly DeletedRecord[]): Promise<Committed> {
  return commit(
    workspace,
    (draft) => {
      for (const { type, record, parent } of deleted) {
        if (parent && isRecordType(parent.type)) draft.restore(parent.type, parent.id);
        draft.restore(type, record.id);
      }
    },
    'most-held',
  );
}
