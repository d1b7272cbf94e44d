import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Saved } from '@contract/records/table';
import { note as noteEntry } from '@contract/records/workbench';
import { NOTE_KINDS, type NoteKind } from '@contract/vocabulary';

import FormUnit from '@/components/collection/form-unit';
import FormAmount from '@/components/ui/form/form-amount';
import FormChoice from '@/components/ui/form/form-choice';
import FormDate from '@/components/ui/form/form-date';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import RecordDialog from '@/components/ui/records/record-dialog';
import { useRecords, useSettings } from '@/hooks/use-records';
import { amountText } from '@/lib/money/format-money';
import { noteFormSchema } from '@/lib/notes/note-form';
import { createNote } from '@/repositories/notes';

import { NOTE_LOOKS } from './note-kinds';

const KINDS = NOTE_KINDS.map((kind) => ({ value: kind, label: NOTE_LOOKS[kind].label }));

export default function NoteDialog({
  note,
  startAs = 'commission',
  forArmyId = null,
  ...dialog
}: {
  note?: Saved<'note'>;
  startAs?: NoteKind;
  forArmyId?: string | null;
  onCreated?: (id: string) => void;
  onClose: () => void;
}): ReactNode {
  const settings = useSettings();
  const armies = useRecords('army').map(({ id, name }) => ({ value: id, label: name }));
  const held = note ?? {
    ...noteEntry.defaults,
    kind: startAs,
    armyId: forArmyId,
    currency: settings.currency,
  };
  const form = useZodForm(noteFormSchema, { ...held, price: amountText(held.price, held.currency) });
  const { control } = form;
  const [kind, unitId, armyId] = useWatch({ control, name: ['kind', 'unitId', 'armyId'] });
  const look = NOTE_LOOKS[kind];

  return (
    <RecordDialog
      type="note"
      id={note?.id}
      noun="note"
      form={form}
      create={createNote}
      deletable={false}
      {...dialog}
    >
      <FormChoice control={control} name="kind" label="Kind" options={KINDS} chips testID="chips-kind" />
      <FormText control={control} name="title" label="Title" />
      {kind === 'commission' && (
        <>
          <FormText control={control} name="client" label="Client" autoCapitalize="words" />
          <FormAmount control={control} name="price" currencyName="currency" label="Price" />
        </>
      )}
      {look.date ? <FormDate control={control} name="dueOn" label={look.date} optional /> : null}
      {(look.links === 'unit' || unitId !== null) && <FormUnit control={control} name="unitId" optional />}
      {(look.links === 'army' || armyId !== null) && armies.length > 0 && (
        <FormChoice
          control={control}
          name="armyId"
          label="Army"
          options={armies}
          optional
          hint={
            kind === 'tournament' && !note
              ? 'The checklist starts with its unfinished units and open repairs.'
              : undefined
          }
          testID="select-army"
        />
      )}
      <FormText control={control} name="body" label="Notes" placeholder={look.prompt} multiline />
    </RecordDialog>
  );
}
