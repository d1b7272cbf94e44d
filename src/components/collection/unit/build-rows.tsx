import { type ReactNode, useState } from 'react';

import CatalogueUnitPicker from '@/components/catalogue/catalogue-unit-picker';
import Row from '@/components/ui/row';
import type { CatalogUnit } from '@/data/types';
import { useSave } from '@/hooks/use-save';
import { alternativeBuilds } from '@/lib/catalogue/box-contents';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import { boxTitle } from '@/lib/catalogue/labels';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { linkUnit } from '@/repositories/units';

function describeChoice({ catalogUnitId }: OwnedUnit, builds: readonly CatalogUnit[]): string {
  if (catalogUnitId === null) return 'A unit of your own. Linking gives it points and a list price.';
  if (builds.length === 0) return 'For a conversion, or a unit added by mistake.';
  return `The same sprues also build ${[...new Set(builds.map(({ name }) => name))].join(', ')}.`;
}

/** Which catalogue unit this is, and the box that it came from. */
export default function BuildRows({ unit, catalogue }: { unit: OwnedUnit; catalogue: Catalogue }): ReactNode {
  const save = useSave();
  const [picking, setPicking] = useState(false);
  const isOwn = unit.catalogUnitId === null;
  const builds = alternativeBuilds(unit, catalogue);
  const box = catalogue.box(unit.boxId);
  const title = isOwn ? 'Link to the catalogue' : 'Build as another unit';

  function link(datasheet: CatalogUnit): void {
    void save((workspace) => linkUnit(workspace, unit.id, datasheet), {
      done: `${unit.name} is now ${datasheet.name}`,
      undo: true,
    });
  }

  return (
    <>
      {box && <Row title="From the box" facts={boxTitle(box)} />}
      <Row
        chevron
        title={title}
        facts={describeChoice(unit, builds)}
        onPress={() => setPicking(true)}
        testID="row-link-unit"
      />
      {picking && (
        <CatalogueUnitPicker
          title={title}
          system={unit.system}
          factionId={unit.factionId}
          keep={({ id }) => id !== unit.catalogUnitId}
          suggested={
            builds.length > 0
              ? { title: 'From the same sprues', includes: (other) => builds.includes(other) }
              : undefined
          }
          onPick={link}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
