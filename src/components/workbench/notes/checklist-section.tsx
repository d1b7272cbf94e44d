import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { longTextSchema } from '@contract/records/field-schemas';
import type { Saved } from '@contract/records/table';
import type { ChecklistItem } from '@contract/records/workbench.schema';

import Button from '@/components/ui/button';
import CheckRow from '@/components/ui/check-row';
import Cluster from '@/components/ui/cluster';
import LiveField from '@/components/ui/form/live-field';
import IconButton from '@/components/ui/icon-button';
import ProgressBar from '@/components/ui/progress-bar';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { counted } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { addArmyTasks, editChecklistItem, removeChecklistItem } from '@/repositories/notes';
import { notify } from '@/services/feedback';

import UnlockButton from '../unlock-button';
import AddItemsDialog from './add-items-dialog';
import { NOTE_LOOKS } from './note-kinds';

const itemTextSchema = longTextSchema.regex(/\S/, 'Enter some text, or remove the item');

function ItemEditor({
  noteId,
  item,
  place,
}: {
  noteId: string;
  item: ChecklistItem;
  place: number;
}): ReactNode {
  const save = useSave();
  return (
    <Box style={styles.editor}>
      <Box style={styles.field}>
        <LiveField
          label={`Item ${place}`}
          hideLabel
          value={item.text}
          schema={itemTextSchema}
          onSave={(text) => save((workspace) => editChecklistItem(workspace, noteId, item.id, { text }))}
        />
      </Box>
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={`Remove item ${place}`}
        onPress={() =>
          save((workspace) => removeChecklistItem(workspace, noteId, item.id), {
            done: 'Item removed',
            undo: true,
          })
        }
      />
    </Box>
  );
}

export default function ChecklistSection({ note }: { note: Saved<'note'> }): ReactNode {
  const { id, kind, checklist } = note;
  const save = useSave();
  const army = useRecord('army', kind === 'tournament' ? note.armyId : null);
  const adder = useEditor();
  const [unlocked, setUnlocked] = useState(false);
  const ticked = checklist.filter(({ done }) => done).length;
  const hasItems = checklist.length > 0;

  async function catchUpWithArmy(): Promise<void> {
    const added = await save((workspace) => addArmyTasks(workspace, id));
    if (added?.result) notify(`${counted(added.result, 'item')} added`, { undo: added.undo });
    else if (added) notify('The army needs nothing more');
  }

  return (
    <Section
      title={NOTE_LOOKS[kind].checklist}
      icon="inventory"
      foldable={false}
      count={hasItems ? `${ticked} of ${checklist.length}` : undefined}
      action={hasItems && <UnlockButton subject="items" unlocked={unlocked} onChange={setUnlocked} />}
      testID="section-checklist"
    >
      {unlocked &&
        checklist.map((item, index) => (
          <ItemEditor key={item.id} noteId={id} item={item} place={index + 1} />
        ))}
      {!unlocked && hasItems && (
        <>
          <ProgressBar label="Items ticked" value={ticked} max={checklist.length} tone="success" />
          <RowGroup bleed>
            {checklist.map((item) => (
              <CheckRow
                key={item.id}
                title={item.text}
                tone={item.done ? 'muted' : undefined}
                value={item.done}
                onChange={(done) => save((workspace) => editChecklistItem(workspace, id, item.id, { done }))}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Cluster justify="between">
        <Button
          kind="outlined"
          icon="plus"
          label="Add items"
          onPress={() => adder.open()}
          testID="button-add-items"
        />
        {army && (
          <Button kind="text" label="Add from army" onPress={catchUpWithArmy} testID="button-army-tasks" />
        )}
      </Cluster>
      {adder.isOpen && <AddItemsDialog noteId={id} onClose={adder.close} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
});
