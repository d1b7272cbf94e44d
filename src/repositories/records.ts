import type { Edit, Patch } from '@contract/records/codec';
import { SETTINGS_ID } from '@contract/records/settings';
import type { RecordType } from '@contract/records/table';

import { commit, type Committed, type Workspace } from './commit';

// The writes that are the same for every record type.

export function createRecord<T extends RecordType>(
  workspace: Workspace,
  type: T,
  fields: Patch<T>,
): Promise<Committed<string>> {
  return commit(workspace, (draft) => draft.create(type, fields));
}

export function updateRecords<T extends RecordType>(
  workspace: Workspace,
  type: T,
  ids: readonly string[],
  patch: Edit<T>,
): Promise<Committed> {
  return commit(workspace, (draft) => ids.forEach((id) => draft.update(type, id, patch)));
}

export function deleteRecords(
  workspace: Workspace,
  type: RecordType,
  ids: readonly string[],
): Promise<Committed> {
  return commit(workspace, (draft) => ids.forEach((id) => draft.remove(type, id)));
}

export function restoreRecords(
  workspace: Workspace,
  type: RecordType,
  ids: readonly string[],
): Promise<Committed> {
  return commit(workspace, (draft) => ids.forEach((id) => draft.restore(type, id)), 'most-held');
}

export function updateSettings(workspace: Workspace, patch: Patch<'settings'>): Promise<Committed> {
  return commit(workspace, (draft) => draft.put('settings', SETTINGS_ID, patch));
}
