import { type ReactNode, useState } from 'react';

import Dialog from '@/components/ui/dialog';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Text from '@/components/ui/text';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useRecords } from '@/hooks/use-records';
import { factionName } from '@/lib/catalogue/factions';
import { sortByName } from '@/lib/lists/sort-by-name';
import { counted } from '@/lib/text/counted';
import { LIVERIES } from '@/theme/liveries';

import FactionColourDialog from './faction-colour-dialog';

function FactionsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const colours = useFactionColours();
  const units = useRecords('ownedUnit');
  const armies = useRecords('army');
  const [editing, setEditing] = useState<string>();
  const fielded = [...units, ...armies].flatMap(({ factionId }) => factionId ?? []);
  const ids = sortByName(new Set([...fielded, ...colours.keys()]), factionName);
  return (
    <Dialog title="Faction colours" onClose={onClose} testID="dialog-faction-colours">
      {ids.length === 0 && <Text tone="muted">Add a unit or an army, and its faction shows here.</Text>}
      <RowGroup bleed>
        {ids.map((id) => (
          <Row
            key={id}
            title={factionName(id)}
            facts={
              LIVERIES.find(({ colour }) => colour === colours.get(id))?.name ??
              colours.get(id) ??
              'The theme’s colour'
            }
            leading={<Monogram name={factionName(id)} colour={colours.get(id)} />}
            chevron
            onPress={() => setEditing(id)}
            testID={`row-colour-${id}`}
          />
        ))}
      </RowGroup>
      {editing ? (
        <FactionColourDialog
          id={editing}
          colour={colours.get(editing)}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
    </Dialog>
  );
}

export default function FactionColoursRow(): ReactNode {
  const { size } = useFactionColours();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title="Faction colours"
        facts={
          size > 0
            ? `${counted(size, 'faction')} in your own colours`
            : 'Match each faction to its paint scheme'
        }
        chevron
        onPress={() => setOpen(true)}
        testID="row-faction-colours"
      />
      {open && <FactionsDialog onClose={() => setOpen(false)} />}
    </>
  );
}
