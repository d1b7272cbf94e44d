import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import ActionMenu from '@/components/ui/action-menu';
import IconButton from '@/components/ui/icon-button';
import { noteLink } from '@/components/workbench/links';
import NoteDialog from '@/components/workbench/notes/note-dialog';
import { useBusy } from '@/hooks/use-busy';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { armyRulesPart } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';
import { tournamentList } from '@/lib/armies/tournament-list';
import { fitName } from '@/lib/text/tidy';
import { printPdf } from '@/platform/print';
import { copyArmy } from '@/repositories/armies';
import { deleteRecords } from '@/repositories/records';

import ArmyDialog from './army-dialog';

/** The editor's title bar buttons. */
export default function ArmyActions({
  army,
  onOpen,
  onDeleted,
}: {
  army: Saved<'army'>;
  /** Shows another army in this one's place. */
  onOpen: (id: string) => void;
  onDeleted?: () => void;
}): ReactNode {
  const save = useSave();
  const today = useToday();
  const units = useRecords('ownedUnit');
  const [editing, setEditing] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const [printing, run] = useBusy();

  function print(): void {
    run(async () => printPdf(tournamentList(sheetOf(army, units, await armyRulesPart.load()), today)));
  }

  async function duplicate(): Promise<void> {
    const name = fitName(`${army.name} (copy)`);
    const copied = await save((workspace) => copyArmy(workspace, { ...army, name }), {
      done: 'Army duplicated',
    });
    if (copied) onOpen(copied.result);
  }

  async function remove(): Promise<void> {
    const done = `${army.name} deleted`;
    if (await save((workspace) => deleteRecords(workspace, 'army', [army.id]), { done, undo: true }))
      onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon="file-document-outline"
        label="Tournament PDF"
        disabled={printing}
        onPress={print}
        testID="button-tournament-pdf"
      />
      <ActionMenu
        title={army.name}
        actions={[
          {
            label: 'Tournament PDF',
            facts: 'A list to print or send to an organiser',
            icon: 'file-document-outline',
            onPress: print,
          },
          {
            label: 'Tournament checklist',
            facts: 'What to buy, paint and repair before the day',
            icon: 'inventory',
            onPress: () => setPreparing(true),
          },
          {
            label: 'Edit details',
            facts: 'Name, faction, limit and other points',
            icon: 'pencil-outline',
            onPress: () => setEditing(true),
          },
          {
            label: 'Duplicate',
            facts: 'Try another list with the same models',
            icon: 'content-copy',
            onPress: duplicate,
          },
          {
            label: 'Delete army',
            facts: 'Its units stay in your collection',
            icon: 'delete-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
        testID="menu-army"
      />
      {editing && <ArmyDialog army={army} onClose={() => setEditing(false)} />}
      {preparing && (
        <NoteDialog
          startAs="tournament"
          forArmyId={army.id}
          onCreated={(id) => router.push(noteLink(id))}
          onClose={() => setPreparing(false)}
        />
      )}
    </>
  );
}
