import type { FeedEvent } from '@contract/api/feed.schema';

import { runById } from '@/lib/challenges/runs';
import { counted, formatCount } from '@/lib/text/counted';

/** "Ash finished 12 models". */
export function headlineOf(event: FeedEvent, userId: string | undefined): string {
  const who = event.userId === userId ? 'You' : event.displayName;
  if (event.type === 'finish') return `${who} finished ${counted(event.amount, 'model')}`;
  return `${who} ${event.type === 'army' ? 'completed' : 'won'} ${event.names.join()}`;
}

export function detailOf({ type, refId, amount, names, unnamed }: FeedEvent): string | undefined {
  if (type === 'challenge') return runById(refId)?.challenge.goal;
  if (type === 'army') return `An army of ${counted(amount, 'model')}`;
  return names.join(', ') + (unnamed > 0 ? ` and ${formatCount(unnamed)} more` : '');
}
