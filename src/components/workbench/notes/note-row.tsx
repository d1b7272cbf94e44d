import type { ComponentProps, ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import Cluster from '@/components/ui/cluster';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import { useRecord } from '@/hooks/use-records';
import { useUnitName } from '@/hooks/use-units';
import { formatAmount } from '@/lib/money/format-money';
import { dateOf } from '@/lib/notes/due';
import { joinFacts } from '@/lib/text/counted';
import { excerpt } from '@/lib/text/excerpt';

import DuePill from './due-pill';
import { NOTE_LOOKS } from './note-kinds';

export default function NoteRow({
  note,
  ...row
}: Partial<ComponentProps<typeof Row>> & { note: Saved<'note'> }): ReactNode {
  const { kind, client, price, currency, checklist } = note;
  const unitName = useUnitName(note.unitId);
  const army = useRecord('army', note.armyId);
  const terms = kind === 'commission' && joinFacts(client, price !== null && formatAmount(price, currency));
  const ticked = checklist.filter(({ done }) => done).length;
  return (
    <Row
      icon={NOTE_LOOKS[kind].icon}
      title={note.title}
      facts={joinFacts(terms, unitName, army?.name) || excerpt(note.body)}
      footer={
        (dateOf(note) !== null || checklist.length > 0) && (
          <Cluster>
            <DuePill note={note} />
            {checklist.length > 0 && (
              <Pill
                icon="check"
                label={`${ticked} of ${checklist.length}`}
                tone={ticked === checklist.length ? 'success' : 'muted'}
              />
            )}
          </Cluster>
        )
      }
      {...row}
    />
  );
}
