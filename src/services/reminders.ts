import { readSettings } from '@/db/read-settings';
import { NO_REMINDERS, type ReminderChoices, reminderChoicesSchema } from '@/lib/reminders/choices';
import { dueReminders, planReminders, type Reminder, type ReminderFacts } from '@/lib/reminders/plan';
import type { Notifier } from '@/platform/notifier';
import type { Workspace } from '@/repositories/commit';

import type { Preference } from './preferences';

const SHOWN_NOTE = 'remindersShown';

/** It belongs to the device, as the permission does. */
export const remindersPreference: Preference<ReminderChoices> = {
  name: 'reminders',
  fallback: NO_REMINDERS,
  accepts: (value): value is ReminderChoices => reminderChoicesSchema.safeParse(value).success,
};

function reminderFactsOf({ store: { records }, tier }: Workspace): ReminderFacts {
  return {
    tier,
    settings: readSettings(records),
    units: records.all('ownedUnit'),
    sessions: records.all('session'),
    challenges: records.all('challenge'),
    entries: records.all('spendEntry'),
    goals: records.all('budgetGoal'),
  };
}

/** Makes the device's schedule agree with the plan. */
export async function scheduleReminders(
  notifier: Notifier,
  workspace: Workspace,
  choices: ReminderChoices,
): Promise<void> {
  await notifier.schedule(planReminders(reminderFactsOf(workspace), choices, workspace.store.deviceTime()));
}

/** The next reminder to show inside the app. It is given once. */
export async function takeDueReminder(
  workspace: Workspace,
  choices: ReminderChoices,
): Promise<Reminder | undefined> {
  const { store } = workspace;
  const { result } = await store.write((draft) => {
    const shown = store.note<Record<string, string>>(SHOWN_NOTE) ?? {};
    const due = dueReminders(reminderFactsOf(workspace), choices, store.deviceTime(), shown).at(0);
    if (due) draft.notes.set(SHOWN_NOTE, { ...shown, [due.cause]: due.day });
    return due;
  });
  return result;
}
