import { millisecondsInMinute } from 'date-fns/constants';

import type { Draft } from '@/db/draft';
import { readSettings } from '@/db/read-settings';
import { dayOf } from '@/lib/dates/days';
import { mergeEdits } from '@/lib/forms/merge-edits';
import type { SessionDraft, SessionLog, Subject } from '@/lib/sessions/session-form';

import { draftAdvances } from './batches';
import { commit, type Committed, type Workspace } from './commit';

function unitIdsOf(draft: Draft, { unitId, projectId }: Subject): readonly string[] {
  if (unitId) return [unitId];
  return (projectId && draft.get('project', projectId)?.unitIds) || [];
}

/** A running timer is a session with no end, so it outlasts the app and shows on every device. */
export function startTimer(workspace: Workspace, { unitId, projectId }: Subject): Promise<Committed<string>> {
  return commit(workspace, (draft) => {
    if (draft.before.where('session', 'endedAt', null).length > 0) {
      throw new Error('A timer is already running. Stop it before you start another.');
    }
    return draft.create('session', { startedAt: new Date(draft.now).toISOString(), unitId, projectId });
  });
}

/** Ends a timer, edits a log or, with no id, adds one. Models that it finishes take the day on which it ended. */
export function saveSession(
  workspace: Workspace,
  id: string | undefined,
  { advances, ...fields }: SessionLog,
  opened?: SessionDraft,
): Promise<Committed<string>> {
  const end = Date.parse(fields.startedAt) + fields.minutes * millisecondsInMinute;
  const typed = { ...fields, endedAt: new Date(end).toISOString() };
  return commit(workspace, (draft) => {
    const held = id && draft.get('session', id);
    const log = held && opened ? mergeEdits('session', { opened, held, typed }) : typed;
    const day = dayOf(Math.min(end, draft.now), readSettings(draft.before).timeZone);
    const savedId = id ?? draft.newId();
    draft.put('session', savedId, log);
    draftAdvances(draft, unitIdsOf(draft, log), advances, day);
    return savedId;
  });
}
