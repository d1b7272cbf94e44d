import { millisecondsInMinute } from 'date-fns/constants';

import type { Saved } from '@contract/records/table';

import type { Draft } from '@/db/draft';
import { readSettings } from '@/db/read-settings';
import { dayOf } from '@/lib/dates/days';
import { changedFields } from '@/lib/forms/changed-fields';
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

/** The session as it is now, with what a form changed since it was `opened`. */
function withEdits(held: Saved<'session'>, opened: SessionDraft, typed: SessionDraft): SessionDraft {
  const { startedAt, minutes } = held.endedAt ? held : typed;
  const { unitId, projectId, note } = held;
  const edits = changedFields(opened, typed, [
    ['startedAt', 'minutes'],
    ['unitId', 'projectId'],
  ]);
  return Object.assign({ startedAt, minutes, unitId, projectId, note }, edits);
}

/** Ends a timer, edits a log or, with no id, adds one. Models that it finishes take the day on which it ended. */
export function saveSession(
  workspace: Workspace,
  id: string | undefined,
  { advances, ...typed }: SessionLog,
  opened?: SessionDraft,
): Promise<Committed<string>> {
  return commit(workspace, (draft) => {
    const held = id && draft.get('session', id);
    const log = held && opened ? withEdits(held, opened, typed) : typed;
    const end = Date.parse(log.startedAt) + log.minutes * millisecondsInMinute;
    const day = dayOf(Math.min(end, draft.now), readSettings(draft.before).timeZone);
    const savedId = id ?? draft.newId();
    draft.put('session', savedId, { ...log, endedAt: new Date(end).toISOString() });
    draftAdvances(draft, unitIdsOf(draft, log), advances, day);
    return savedId;
  });
}
