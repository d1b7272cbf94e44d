import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';
import { NOTE_KINDS, type NoteKind } from '@contract/vocabulary';

import Card from '@/components/ui/card';
import { cardsBy } from '@/components/ui/records/cards-by';
import NoMatches from '@/components/ui/records/no-matches';
import NoRecords from '@/components/ui/records/no-records';
import RecordList from '@/components/ui/records/record-list';
import Row from '@/components/ui/row';
import SearchField from '@/components/ui/search-field';
import SplitView from '@/components/ui/split-view';
import { useDetail } from '@/hooks/use-detail';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useSearch } from '@/hooks/use-search';
import { sortBy } from '@/lib/lists/sort-by';
import { dateOf } from '@/lib/notes/due';
import type { SearchTexts } from '@/lib/search/create-search';

import { noteLink } from '../links';
import NoteDialog from './note-dialog';
import { NOTE_LOOKS } from './note-kinds';
import NoteRow from './note-row';
import NoteScreen from './note-screen';

const CARDS = { ...NOTE_LOOKS, done: { title: 'Done', icon: 'check-circle-outline' } } as const;

function textsOf({ title, client, body, checklist }: Saved<'note'>): SearchTexts {
  return { name: title, also: [client, body, ...checklist.map(({ text }) => text)] };
}

/** The soonest date leads. Notes without one follow, newest first. */
function inReadingOrder(notes: readonly Saved<'note'>[]): Saved<'note'>[] {
  return sortBy([...notes].reverse(), (note) => (!note.done && dateOf(note)) || 'never');
}

function NoNotes({ onAdd }: { onAdd: (kind: NoteKind) => void }): ReactNode {
  return (
    <>
      <NoRecords
        icon="file-document-outline"
        title="No notes yet"
        message="Choose a kind to write your first."
      />
      <Card ruled>
        {NOTE_KINDS.map((kind) => {
          const { label, icon, prompt } = NOTE_LOOKS[kind];
          return (
            <Row key={kind} icon={icon} title={label} facts={prompt} chevron onPress={() => onAdd(kind)} />
          );
        })}
      </Card>
    </>
  );
}

export default function NotesTab(): ReactNode {
  const notes = useRecords('note');
  const { query, setQuery, found } = useSearch(inReadingOrder(notes), textsOf);
  const detail = useDetail('note', noteLink);
  const editor = useEditor<NoteKind>();
  const hasNotes = notes.length > 0;

  return (
    <>
      <SplitView
        isEmpty={!hasNotes}
        hint="Choose a note to read it."
        detail={detail.id && <NoteScreen key={detail.id} id={detail.id} />}
        link={detail.link}
        list={
          <RecordList
            type="note"
            noun="note"
            main={{ label: 'New note', onPress: () => editor.open(), testID: 'button-add-note' }}
            groups={cardsBy(found, ({ kind, done }) => (done ? 'done' : kind), CARDS)}
            foldable={!query}
            resetKey={query}
            header={
              hasNotes && (
                <SearchField label="Search notes" value={query} onChange={setQuery} testID="search-notes" />
              )
            }
            empty={hasNotes ? <NoMatches onClear={() => setQuery('')} /> : <NoNotes onAdd={editor.open} />}
            openId={detail.id}
            onOpen={({ id }) => detail.open(id)}
            renderRow={(note, row) => <NoteRow note={note} {...row} />}
          />
        }
      />
      {editor.isOpen && <NoteDialog startAs={editor.record} onCreated={detail.open} onClose={editor.close} />}
    </>
  );
}
