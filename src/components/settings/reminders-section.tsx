import type { ReactNode } from 'react';

import TierPill from '@/components/plans/tier-pill';
import FieldRow from '@/components/ui/field-row';
import { optionsOf } from '@/components/ui/option';
import PermissionNotice from '@/components/ui/permission-notice';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Select from '@/components/ui/select';
import SwitchRow from '@/components/ui/switch-row';
import Text from '@/components/ui/text';
import { useReminders } from '@/hooks/use-reminders';
import { useFeature } from '@/hooks/use-workspace';
import { REMINDER_KINDS, type ReminderKind } from '@/lib/reminders/choices';
import { notifier } from '@/platform/notifications';
import { promptUpgrade } from '@/services/feedback';

const ROWS: Record<ReminderKind, { title: string; facts: string }> = {
  budget: { title: 'Budget check-ins', facts: 'Your spending, on the 15th and at the month’s end' },
  deadline: { title: 'Challenge deadlines', facts: 'A week before one of yours ends, and the day before' },
  nudge: { title: 'Weekly painting nudge', facts: 'For as long as you have models to finish' },
};
const TIMES = optionsOf(Array.from({ length: 17 }, (_, hour) => `${String(hour + 7).padStart(2, '0')}:00`));
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map(
  (label, value) => ({ value, label }),
);

export default function RemindersSection(): ReactNode {
  const { choices, isBlocked, change, turn } = useReminders();
  const hasNudge = useFeature('weeklyNudge');
  const isLocked = (kind: ReminderKind): boolean => kind === 'nudge' && !hasNudge;
  const on = choices.kinds.filter((kind) => !isLocked(kind));

  return (
    <Section title="Reminders" icon="bell-outline" foldable={false}>
      <RowGroup bleed>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...ROWS[kind]}
            badge={isLocked(kind) && <TierPill feature="weeklyNudge" tone="accent" />}
            value={on.includes(kind)}
            onChange={(wanted) =>
              isLocked(kind) ? promptUpgrade({ feature: 'weeklyNudge' }) : turn(kind, wanted)
            }
            testID={`switch-reminder-${kind}`}
          />
        ))}
      </RowGroup>
      {isBlocked && (
        <PermissionNotice
          permission="Notifications"
          title="Notifications are off"
          message="Reminders cannot reach you until you allow Sprueborn’s notifications in your device’s settings."
          testID="notice-notifications"
        />
      )}
      {on.length > 0 && (
        <FieldRow>
          <Select
            label="Time of day"
            options={TIMES}
            value={choices.time}
            onChange={(time) => change({ time })}
            testID="select-time"
          />
          {on.includes('nudge') && (
            <Select
              label="Nudge on"
              options={WEEKDAYS}
              value={choices.weekday}
              onChange={(weekday) => change({ weekday })}
              testID="select-weekday"
            />
          )}
        </FieldRow>
      )}
      {!notifier && (
        <Text variant="caption" tone="muted">
          In a browser, a reminder shows inside Sprueborn the next time that it is open.
        </Text>
      )}
    </Section>
  );
}
