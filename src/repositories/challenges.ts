import { draftDay, readSettings } from '@/db/read-settings';
import { joinedFields, runsOn } from '@/lib/challenges/runs';

import { commit, type Committed, type Workspace } from './commit';

export function joinChallenge(workspace: Workspace, runId: string): Promise<Committed> {
  return commit(workspace, (draft) => {
    const run = runsOn(draftDay(draft)).find(({ id }) => id === runId);
    if (!run) throw new Error('This challenge is not running today.');
    draft.put('challenge', run.id, joinedFields(run, readSettings(draft.before).timeZone));
  });
}
