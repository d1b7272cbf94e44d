import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { RecordType, Saved } from '@contract/records/table';

import MissingRecord from '@/components/ui/records/missing-record';
import RecordActions from '@/components/ui/records/record-actions';
import Screen from '@/components/ui/screen';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-records';

import { workbenchLink, type WorkbenchTab } from './links';

/** The screen of one Workbench record, with its edit and delete buttons and its missing state. */
export default function RecordScreen<T extends RecordType>({
  type,
  id: paneId,
  title,
  tab,
  scroll,
  renderBody,
  renderEditor,
}: {
  type: T;
  /** Without it, the route's. */
  id?: string;
  /** What the record is, such as "Project". */
  title: string;
  tab: WorkbenchTab;
  /** False when the body is a `CardList`. */
  scroll?: boolean;
  renderBody: (record: Saved<T>) => ReactNode;
  /** Gets the record as it was when the editor opened. */
  renderEditor: (record: Saved<T>, close: () => void) => ReactNode;
}): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const id = paneId ?? params.id;
  const record = useRecord(type, id);
  const editor = useEditor<Saved<T>>();
  const noun = title.toLowerCase();
  const back = workbenchLink(tab);
  return (
    <Screen
      title={title}
      back={back}
      scroll={!record || scroll}
      actions={record && <RecordActions {...{ type, id, noun, back }} onEdit={() => editor.open(record)} />}
      testID={`screen-${noun}`}
    >
      {record ? renderBody(record) : <MissingRecord noun={noun} />}
      {record && editor.record && renderEditor(editor.record, editor.close)}
    </Screen>
  );
}
