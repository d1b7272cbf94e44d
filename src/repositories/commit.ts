import { isDeleted } from '@contract/envelope';
import { readFields } from '@contract/records/codec';
import { RECORD_SCHEMAS } from '@contract/records/schemas';
import { isRecordType } from '@contract/records/table';
import { hasFeature, type Tier, TierError } from '@contract/tiers';
import { featureNeeded } from '@contract/usage';

import type { Draft, RecordChange } from '@/db/draft';
import type { RecordStore } from '@/db/record-store';

import { type Allowance, checkLimits, type Peaks, PEAKS_NOTE } from './check-limits';

/** Whose records a repository works on. */
export interface Workspace {
  store: RecordStore;
  tier: Tier;
}

export interface Committed<R = void> {
  result: R;
  undo(): Promise<void>;
}

export class InvalidRecordError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.name = 'InvalidRecordError';
    this.field = field;
  }
}

function checkFields({ type, after }: RecordChange): void {
  if (isDeleted(after) || !isRecordType(type)) return;
  const issue = RECORD_SCHEMAS[type].safeParse(readFields(type, after)).error?.issues[0];
  if (issue) throw new InvalidRecordError(issue.path.join('.'), issue.message);
}

/** Builds the validators, so that the user's first edit does not wait for that. */
export function prepareChecks(): void {
  RECORD_SCHEMAS.ownedUnit.safeParse(readFields('ownedUnit', { cells: {} }));
}

function checkFeature({ type, before, after }: RecordChange, tier: Tier): void {
  const feature = isRecordType(type) && featureNeeded(type, after, before);
  if (feature && !hasFeature(tier, feature)) throw new TierError({ feature }, tier);
}

/**
 * The one way to change records: validated, checked against the tier, and saved whole or not at all.
 * Undo and Recently deleted allow `most-held`; restoring a backup allows `unlimited`.
 */
export async function commit<R>(
  workspace: Workspace,
  edit: (draft: Draft) => R,
  allowance: Allowance = 'limit',
): Promise<Committed<R>> {
  const { store, tier } = workspace;
  const { result, changes } = await store.write((draft) => {
    const edited = edit(draft);
    for (const change of draft.changes) {
      checkFields(change);
      if (allowance === 'limit') checkFeature(change, tier);
    }
    const peaks = store.note<Peaks>(PEAKS_NOTE) ?? {};
    const raised = checkLimits(draft, tier, allowance, peaks);
    if (Object.keys(raised).length > 0) draft.notes.set(PEAKS_NOTE, { ...peaks, ...raised });
    return edited;
  });
  return {
    result,
    async undo() {
      await commit(workspace, (draft) => changes.forEach((change) => draft.revert(change)), 'most-held');
    },
  };
}
