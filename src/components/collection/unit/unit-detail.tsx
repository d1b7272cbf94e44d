import { type ReactNode, use, useState } from 'react';

import UnitRecipes from '@/components/paints/recipes/unit-recipes';
import PhotoSection from '@/components/photos/photo-section';
import UnitShowcase from '@/components/social/showcase/unit-showcase';
import Columns from '@/components/ui/columns';
import { goBack } from '@/components/ui/go-back';
import IconButton from '@/components/ui/icon-button';
import Screen from '@/components/ui/screen';
import { DetailPaneContext } from '@/components/ui/split-view';
import UnitWorkbench from '@/components/workbench/unit-workbench';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';

import { factionLink } from '../links';
import DatasheetSection from './datasheet-section';
import DetailsSection from './details-section';
import EditUnitDialog from './edit-unit-dialog';
import FinishesSection from './finishes-section';
import PricesSection from './prices-section';
import UnitHero from './unit-hero';

export default function UnitDetail({ unit }: { unit: OwnedUnit }): ReactNode {
  const actions = useUnitActions();
  const isBesideList = use(DetailPaneContext);
  const [editing, setEditing] = useState(false);
  const name = unitName(unit);
  const parent = factionLink(unit.factionId);

  async function remove(): Promise<void> {
    if ((await actions.remove(unit)) && !isBesideList) goBack(parent);
  }

  const first = (
    <>
      <UnitHero unit={unit} />
      {unit.finishes.length > 0 && <FinishesSection unit={unit} />}
      <DetailsSection unit={unit} />
      <PricesSection unit={unit} />
    </>
  );
  const second = (
    <>
      <PhotoSection kind="unit" parentId={unit.id} subject={name} />
      <UnitShowcase unit={unit} />
      <UnitRecipes unit={unit} />
      <UnitWorkbench unit={unit} />
      <PhotoSection kind="documentation" parentId={unit.id} subject={name} />
      <DatasheetSection unit={unit} />
    </>
  );

  return (
    <Screen
      wide={!isBesideList}
      title={name}
      titleLines={1}
      back={parent}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit unit"
            onPress={() => setEditing(true)}
            testID="button-edit-unit"
          />
          <IconButton
            icon="delete-outline"
            label="Delete unit"
            onPress={remove}
            testID="button-delete-unit"
          />
        </>
      }
      testID="screen-unit"
    >
      {isBesideList ? (
        <>
          {first}
          {second}
        </>
      ) : (
        <Columns first={first} second={second} />
      )}
      {editing && <EditUnitDialog unit={unit} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
