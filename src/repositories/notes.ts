import type { Patch } from '@contract/records/codec';
import type { ChecklistItem } from '@contract/records/workbench.schema';

import type { Draft } from '@/db/draft';
import { armyChecklist } from '@/lib/notes/army-checklist';

import { commit, type Committed, type Workspace } from './commit';
import { updateRecords } from './records';

function append(draft: Draft, id: string, items: readonly ChecklistItem[]): number {
  const { checklist } = draft.require('note', id);
  const held = new Set(checklist.map((item) => item.id));
  const added = items.filter((item) => !held.has(item.id));
  draft.update('note', id, { checklist: [...checklist, ...added] });
  return added.length;
}

function appendArmyTasks(draft: Draft, id: string): number {
  const { armyId, kind } = draft.require('note', id);
  const army = kind === 'tournament' && armyId && draft.get('army', armyId);
  if (!army) return 0;
  return append(
    draft,
    id,
    armyChecklist(army, draft.before.all('ownedUnit'), draft.before.all('repairItem')),
  );
}

/** A tournament checklist starts with what its army still needs. */
export function createNote(workspace: Workspace, fields: Patch<'note'>): Promise<Committed<string>> {
  return commit(workspace, (draft) => {
    const id = draft.create('note', fields);
    appendArmyTasks(draft, id);
    return id;
  });
}

/** Adds what the army needs and the checklist lacks, and says how many items that was. */
export function addArmyTasks(workspace: Workspace, id: string): Promise<Committed<number>> {
  return commit(workspace, (draft) => appendArmyTasks(draft, id));
}

export function addChecklistItems(
  workspace: Workspace,
  id: string,
  texts: readonly string[],
): Promise<Committed<number>> {
  return commit(workspace, (draft) =>
    append(
      draft,
      id,
      texts.map((text) => ({ id: draft.newId(), text, done: false })),
    ),
  );
}

export function editChecklistItem(
  workspace: Workspace,
  id: string,
  itemId: string,
  patch: Partial<Omit<ChecklistItem, 'id'>>,
): Promise<Committed> {
  return updateRecords(workspace, 'note', [id], ({ checklist }) => ({
    checklist: checklist.map((item) => (item.id === itemId ? { ...item, ...patch } : item)),
  }));
}

export function removeChecklistItem(workspace: Workspace, id: string, itemId: string): Promise<Committed> {
  return updateRecords(workspace, 'note', [id], ({ checklist }) => ({
    checklist: checklist.filter((item) => item.id !== itemId),
  }));
}
