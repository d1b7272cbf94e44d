import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Section from '@/components/ui/section';
import { useRecordsWhere } from '@/hooks/use-records';

import { noteLink } from '../links';
import NoteRow from './note-row';

/** The notes about a unit or an army, if it has any. */
export default function LinkedNotes({ link, id }: { link: 'unitId' | 'armyId'; id: string }): ReactNode {
  const notes = useRecordsWhere('note', link, id);
  if (notes.length === 0) return null;
  return (
    <Section title="Notes" icon="file-document-outline" count={notes.length} ruled testID="section-notes">
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} chevron onPress={() => router.push(noteLink(note.id))} />
      ))}
    </Section>
  );
}
