import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ReminderChoices, ReminderKind } from '@/lib/reminders/choices';
import { notifier } from '@/platform/notifications';
import { reportFailure } from '@/services/feedback';
import { remindersPreference } from '@/services/reminders';

import { PreferencesContext, usePreference } from './use-preference';
import { useProvided } from './use-provided';
import { useWorkspace } from './use-workspace';

export interface ReminderSettings {
  choices: ReminderChoices;
  /** A reminder is on, and the device will not show it. */
  isBlocked: boolean;
  change(patch: Partial<ReminderChoices>): void;
  /** Turning one on asks for the permission first. It stays on after a refusal, for when that is lifted. */
  turn(kind: ReminderKind, on: boolean): Promise<void>;
}

export function useReminders(): ReminderSettings {
  const { store } = useWorkspace();
  const preferences = useProvided(PreferencesContext);
  const [choices, setChoices] = usePreference(remindersPreference);
  const [isAllowed, setAllowed] = useState(true);

  useEffect(() => {
    const check = (): void => void notifier?.isAllowed().then(setAllowed, reportFailure);
    check();
    const returns = AppState.addEventListener('change', check);
    return () => returns.remove();
  }, []);

  function change(patch: Partial<ReminderChoices>): void {
    setChoices({ ...choices, ...patch, changedAt: store.deviceTime() });
  }

  async function turn(kind: ReminderKind, on: boolean): Promise<void> {
    if (on) await notifier?.askPermission().then(setAllowed, reportFailure);
    // Another switch may have been turned while the device answered.
    const others = preferences.get(remindersPreference).kinds.filter((other) => other !== kind);
    change({ kinds: on ? [...others, kind] : others });
  }

  return { choices, isBlocked: !isAllowed && choices.kinds.length > 0, change, turn };
}
