import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import DateDialog from '@/components/ui/date-dialog';
import Dialog from '@/components/ui/dialog';
import Text from '@/components/ui/text';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { countCopies } from '@/lib/collection/tally';
import { dayLabel } from '@/lib/dates/labels';
import { counted } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import type { Committed, Workspace } from '@/repositories/commit';
import { deleteRecords, updateRecords } from '@/repositories/records';
import { finishLongAgo, retagUnits } from '@/repositories/units';

import StatusChoices from '../status-choices';
import BatchButton from './batch-button';
import BatchLocationDialog from './batch-location-dialog';
import BatchTagsDialog from './batch-tags-dialog';
import { useSelectedUnits } from './use-selected-units';

/** What can be done to the selected units. Each change is one write with one Undo. */
export default function BatchBar({
  ids,
  onDone,
}: {
  ids: ReadonlySet<string>;
  onDone: () => void;
}): ReactNode {
  const save = useSave();
  const actions = useUnitActions();
  const today = useToday();
  const units = useSelectedUnits(ids);
  const [asking, setAsking] = useState<'status' | 'tags' | 'location' | 'acquired'>();
  const live = units.map(({ id }) => id);
  const subject = counted(countCopies(units), 'unit');
  const none = units.length === 0;
  const ask = (what: typeof asking) => (): void => setAsking(what);
  const close = (): void => setAsking(undefined);

  async function apply(done: string, write: (workspace: Workspace) => Promise<Committed>): Promise<boolean> {
    const saved = await save(write, { done: `${subject} ${done}`, undo: true });
    if (saved) onDone();
    return saved !== undefined;
  }

  const redate = (acquiredOn: string | null): void =>
    void apply(`acquired ${acquiredOn ? `on ${dayLabel(acquiredOn)}` : 'long ago'}`, (workspace) =>
      updateRecords(workspace, 'ownedUnit', live, { acquiredOn }),
    );
  const finishUndated = (): void =>
    void apply('finished long ago', (workspace) => finishLongAgo(workspace, live));
  const remove = (): void =>
    void apply('deleted', (workspace) => deleteRecords(workspace, 'ownedUnit', live));

  return (
    <Box style={styles.bar}>
      <BatchButton label="Status" icon="workbench" disabled={none} onPress={ask('status')} />
      <BatchButton label="Tags" icon="tag-outline" disabled={none} onPress={ask('tags')} />
      <BatchButton label="Location" icon="map-marker-outline" disabled={none} onPress={ask('location')} />
      <BatchButton label="Acquired" icon="calendar" disabled={none} onPress={ask('acquired')} />
      <BatchButton label="Delete" icon="delete-outline" tone="danger" disabled={none} onPress={remove} />
      {asking === 'status' && (
        <Dialog
          title={`Status of ${subject}`}
          dismissLabel="Cancel"
          onClose={close}
          secondary={
            units.some(({ status }) => status !== 'finished') && (
              <Button
                kind="outlined"
                label="Finished long ago"
                onPress={finishUndated}
                testID="button-finished-long-ago"
              />
            )
          }
          testID="dialog-batch-status"
        >
          <Text tone="muted">Every model in them moves.</Text>
          <StatusChoices
            noteOf={(to) => (to === 'finished' ? 'Today' : undefined)}
            onChoose={(to) => actions.moveAll(subject, live, { to }).then((moved) => moved && onDone())}
          />
        </Dialog>
      )}
      {asking === 'tags' && (
        <BatchTagsDialog
          title={`Tags of ${subject}`}
          units={units}
          onSave={(change) => apply('retagged', (workspace) => retagUnits(workspace, live, change))}
          onClose={close}
        />
      )}
      {asking === 'location' && (
        <BatchLocationDialog
          title={`Location of ${subject}`}
          units={units}
          onSave={(location) =>
            apply(location ? `moved to ${location}` : 'left without a location', (workspace) =>
              updateRecords(workspace, 'ownedUnit', live, { location }),
            )
          }
          onClose={close}
        />
      )}
      {asking === 'acquired' && (
        <DateDialog
          title={`${subject} acquired`}
          value={null}
          latest={today}
          clearLabel="Long ago"
          onChange={redate}
          onClear={() => redate(null)}
          onClose={close}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', flexWrap: 'wrap' } });
