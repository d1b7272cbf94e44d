import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import HeroCard from '@/components/ui/hero-card';
import IconTile from '@/components/ui/icon-tile';
import Pill from '@/components/ui/pill';
import { useEdit } from '@/hooks/use-edit';
import { useRecord } from '@/hooks/use-records';
import { formatAmount } from '@/lib/money/format-money';
import { joinFacts } from '@/lib/text/counted';

import DoneButton from '../done-button';
import LinkedUnit from '../linked-unit';
import RecordScreen from '../record-screen';
import TextSection from '../text-section';
import ChecklistSection from './checklist-section';
import DuePill from './due-pill';
import NoteDialog from './note-dialog';
import { NOTE_LOOKS } from './note-kinds';

function NoteBody({ note }: { note: Saved<'note'> }): ReactNode {
  const edit = useEdit('note', note.id);
  const army = useRecord('army', note.armyId);
  const { label, icon, prompt } = NOTE_LOOKS[note.kind];
  const isCommission = note.kind === 'commission';
  return (
    <>
      <HeroCard
        title={note.title}
        subtitle={joinFacts(
          label,
          isCommission && note.client,
          note.armyId && (army?.name ?? 'Deleted army'),
        )}
        leading={<IconTile icon={icon} />}
        pills={
          <>
            {isCommission && note.price !== null && (
              <Pill label={formatAmount(note.price, note.currency)} icon="tag-outline" tone="accent" />
            )}
            <DuePill note={note} />
            {note.done && <Pill label="Done" icon="check" tone="success" />}
          </>
        }
        testID="hero-note"
      />
      {note.unitId ? <LinkedUnit id={note.unitId} /> : null}
      <TextSection title="Notes" text={note.body} prompt={prompt} onSave={(body) => edit({ body })} />
      <ChecklistSection note={note} />
      <DoneButton done={note.done} onChange={(done, said) => edit({ done }, said)} />
    </>
  );
}

export default function NoteScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordScreen
      type="note"
      id={id}
      title="Note"
      tab="notes"
      renderBody={(note) => <NoteBody note={note} />}
      renderEditor={(note, close) => <NoteDialog note={note} onClose={close} />}
    />
  );
}
