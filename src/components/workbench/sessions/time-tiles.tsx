import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import StatTile from '@/components/ui/stat-tile';
import { useMinutesByDay } from '@/hooks/use-minutes-by-day';
import { useToday } from '@/hooks/use-today';
import { shiftDay } from '@/lib/dates/wall-clock';
import { formatHours } from '@/lib/sessions/durations';
import { currentStreak, minutesBetween } from '@/lib/sessions/painting-time';
import { counted } from '@/lib/text/counted';

export default function TimeTiles(): ReactNode {
  const byDay = useMinutesByDay();
  const today = useToday();
  return (
    <Cluster stretch>
      {[7, 30].map((days) => (
        <StatTile
          key={days}
          label={`Last ${days} days`}
          value={formatHours(minutesBetween(byDay, shiftDay(today, 1 - days), today))}
        />
      ))}
      <StatTile label="Streak" value={counted(currentStreak(byDay, today), 'day')} />
    </Cluster>
  );
}
