import type { ReactNode } from 'react';

import type { Fields } from '@contract/records/table';

import Pill from '@/components/ui/pill';
import { useToday } from '@/hooks/use-today';
import { dueOf } from '@/lib/notes/due';

const TONES = { late: 'danger', soon: 'warning', none: 'muted' } as const;

export default function DuePill({ note }: { note: Fields<'note'> }): ReactNode {
  const due = dueOf(note, useToday());
  return due && <Pill label={due.label} icon="calendar" tone={TONES[due.urgency]} />;
}
