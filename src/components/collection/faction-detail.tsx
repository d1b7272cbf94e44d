import { router } from 'expo-router';
import { type ReactNode, use, useDeferredValue, useState } from 'react';

import Fab from '@/components/ui/fab';
import IconButton from '@/components/ui/icon-button';
import { DetailPaneContext } from '@/components/ui/split-view';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useRecordsWhere } from '@/hooks/use-records';
import { factionName } from '@/lib/catalogue/factions';
import { roleCounters } from '@/lib/collection/role-counters';

import EmptyCollection from './empty-collection';
import FactionUnits from './faction-units';
import RoleTargetsDialog from './role-targets-dialog';
import UnitListScreen from './unit-list-screen';

export default function FactionDetail({ factionId }: { factionId: string }): ReactNode {
  const units = useDeferredValue(useRecordsWhere('ownedUnit', 'factionId', factionId));
  const targets = useRecordsWhere('roleTarget', 'factionId', factionId);
  const colour = useFactionColours().get(factionId);
  const isBesideList = use(DetailPaneContext);
  const [editingTargets, setEditingTargets] = useState(false);
  const name = factionName(factionId);

  return (
    <>
      <UnitListScreen
        title={name}
        back="/"
        units={units}
        actions={
          <IconButton
            icon="pencil-outline"
            label="Edit role targets"
            onPress={() => setEditingTargets(true)}
            testID="button-role-targets"
          />
        }
        fab={
          !isBesideList && (
            <Fab
              label={`Add to ${name}`}
              onPress={() => router.navigate({ pathname: '/add', params: { faction: factionId } })}
              testID="fab-add-to-faction"
            />
          )
        }
        renderList={(renderRow) => (
          <FactionUnits
            factionId={factionId}
            units={units}
            targets={targets}
            colour={colour}
            renderRow={renderRow}
            empty={<EmptyCollection title="No units here yet" />}
          />
        )}
        testID="screen-faction"
      />
      {editingTargets && (
        <RoleTargetsDialog
          factionId={factionId}
          counters={roleCounters(factionId, units, targets)}
          onClose={() => setEditingTargets(false)}
        />
      )}
    </>
  );
}
