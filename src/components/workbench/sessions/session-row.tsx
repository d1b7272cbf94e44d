import type { ComponentProps, ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import FigureRow from '@/components/ui/figure-row';
import Text from '@/components/ui/text';
import { useSettings } from '@/hooks/use-records';
import { useSubjectName } from '@/hooks/use-subject';
import { formatMinutes } from '@/lib/sessions/durations';
import { startLabel } from '@/lib/sessions/log';
import { excerpt } from '@/lib/text/excerpt';

export default function SessionRow({
  session,
  hideSubject,
  ...row
}: Partial<ComponentProps<typeof FigureRow>> & {
  session: Saved<'session'>;
  /** For a list that is all about one unit or project. */
  hideSubject?: boolean;
}): ReactNode {
  const name = useSubjectName(session) ?? 'Painting session';
  const start = startLabel(session, useSettings().timeZone);
  const note = excerpt(session.note);
  return (
    <FigureRow
      title={hideSubject ? start : name}
      facts={hideSubject ? note : `${start}\n${note}`.trim()}
      end={
        <Text variant="strong" tone="accent">
          {formatMinutes(session.minutes)}
        </Text>
      }
      {...row}
    />
  );
}
