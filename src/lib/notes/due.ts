import type { Fields } from '@contract/records/table';

import { dayLabel } from '@/lib/dates/labels';
import { daysBetween } from '@/lib/dates/wall-clock';
import { counted } from '@/lib/text/counted';

const SOON_DAYS = 7;

export interface Due {
  label: string;
  urgency: 'late' | 'soon' | 'none';
}

/** A note that changed kind keeps its date, but only these two kinds go by one. */
export function dateOf({ kind, dueOn }: Pick<Fields<'note'>, 'kind' | 'dueOn'>): string | null {
  return kind === 'commission' || kind === 'tournament' ? dueOn : null;
}

/** How a note's date stands today. A tournament that has been played is not late. */
export function dueOf(note: Pick<Fields<'note'>, 'kind' | 'dueOn' | 'done'>, today: string): Due | null {
  const date = dateOf(note);
  if (!date) return null;
  const isOwed = note.kind === 'commission' && !note.done;
  const days = daysBetween(today, date);
  if (days < 0 && isOwed) return { label: `${counted(-days, 'day')} overdue`, urgency: 'late' };
  if (days < 0 || days > SOON_DAYS || note.done) {
    return { label: `${isOwed ? 'Due ' : ''}${dayLabel(date)}`, urgency: 'none' };
  }
  if (days === 0) return { label: isOwed ? 'Due today' : 'Today', urgency: 'soon' };
  return { label: `${isOwed ? 'Due in' : 'In'} ${counted(days, 'day')}`, urgency: 'soon' };
}
