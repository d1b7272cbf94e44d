import { type Href, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { workbenchLink } from '@/components/workbench/links';
import { usePreference } from '@/hooks/use-preference';
import { useSession } from '@/hooks/use-session';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ReminderScreen } from '@/lib/reminders/plan';
import { notifier } from '@/platform/notifications';
import type { Notifier } from '@/platform/notifier';
import { feedback, notify, reportFailure } from '@/services/feedback';
import { remindersPreference, scheduleReminders, takeDueReminder } from '@/services/reminders';

/** Planning waits for a pause in the user's edits. */
const SETTLE_MS = 1500;
const LOOK_EVERY_MS = 30_000;

const SCREENS: Record<ReminderScreen, Href> = {
  spending: '/spending?tab=log',
  budget: '/spending?tab=budget',
  challenges: workbenchLink('challenges'),
  sessions: workbenchLink('sessions'),
};

function open(screen: ReminderScreen): void {
  router.navigate(SCREENS[screen]);
}

function ScheduledReminders({ device }: { device: Notifier }): ReactNode {
  const { store, tier } = useWorkspace();
  const session = useSession();
  const [choices] = usePreference(remindersPreference);

  useEffect(() => device.watchTaps(open), [device]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const plan = (): void => void scheduleReminders(device, { store, tier }, choices).catch(reportFailure);
    plan();
    if (choices.kinds.length === 0) return;
    const leaves = AppState.addEventListener('change', plan);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(plan, SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      leaves.remove();
      // Signing out ends the account's reminders. Closing the app, which also unmounts this, does not.
      if (!session.state.getState().hasEntered) device.schedule([]).catch(reportFailure);
    };
  }, [device, session, store, tier, choices]);

  return null;
}

function InAppReminders(): ReactNode {
  const { store, tier } = useWorkspace();
  const [choices] = usePreference(remindersPreference);

  useEffect(() => {
    if (choices.kinds.length === 0) return;
    async function showDue(): Promise<void> {
      // It waits for someone to see it, and never pushes an Undo aside.
      if (AppState.currentState !== 'active' || feedback.getState().notice) return;
      const due = await takeDueReminder({ store, tier }, choices);
      if (due)
        notify(`${due.title}. ${due.body}`, { action: { label: 'Open', onPress: () => open(due.opens) } });
    }
    const look = (): void => void showDue().catch(reportFailure);
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [store, tier, choices]);

  return null;
}

/** Keeps reminders in step with the records that cause them, and opens the screen of one that is tapped. */
export default function ReminderKeeper(): ReactNode {
  return notifier ? <ScheduledReminders device={notifier} /> : <InAppReminders />;
}
