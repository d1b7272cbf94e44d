import type { Patch } from '@contract/records/codec';

import type { Draft } from '@/db/draft';
import { labelOf, type Paint } from '@/lib/paints/paint';

import { commit, type Committed, type Workspace } from './commit';

/** Returns the paint's id, which for a library paint is the library's. */
export function draftPaint(draft: Draft, fields: Patch<'paint'>): string {
  const id = fields.libraryId ?? draft.newId();
  draft.put('paint', id, fields);
  return id;
}

/** Marks paints as owned or wanted, adding those that the user does not hold yet. */
export function keepPaints(
  workspace: Workspace,
  paints: readonly Paint[],
  owned: boolean,
): Promise<Committed> {
  return commit(workspace, (draft) => {
    for (const paint of paints) {
      draft.put('paint', paint.id, draft.get('paint', paint.id) ? { owned } : { ...labelOf(paint), owned });
    }
  });
}
