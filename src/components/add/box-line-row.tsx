import type { ReactNode } from 'react';

import { INPUT_LIMITS } from '@contract/input-limits';

import ChoiceChips from '@/components/ui/choice-chips';
import ControlRow from '@/components/ui/control-row';
import Icon from '@/components/ui/icon';
import Stepper from '@/components/ui/stepper';
import Text from '@/components/ui/text';
import type { CatalogUnit } from '@/data/types';
import { useHoldings } from '@/hooks/use-holdings';
import { useLargeText } from '@/hooks/use-layout';
import type { EditedLine } from '@/lib/catalogue/add-forms';
import { factionName } from '@/lib/catalogue/factions';
import { counted, joinFacts } from '@/lib/text/counted';
import { roleGlyph } from '@/theme/glyphs';

/** One kit can be the same unit in several factions, and then only the faction tells its builds apart. */
function buildLabel(build: CatalogUnit, builds: CatalogUnit[]): string {
  const hasNamesake = builds.some((other) => other !== build && other.name === build.name);
  return hasNamesake ? `${factionName(build.subFactionId ?? build.factionId)}: ${build.name}` : build.name;
}

export default function BoxLineRow({
  unit,
  builds,
  models,
  editing,
  onChange,
}: {
  unit: CatalogUnit;
  /** Everything that the line's sprues build, `unit` included. */
  builds: CatalogUnit[];
  models: number;
  editing: boolean;
  onChange: (patch: Partial<EditedLine>) => void;
}): ReactNode {
  const holdings = useHoldings(unit);
  const hasRoomForGlyph = !useLargeText() && !editing;
  const hasOtherBuilds = builds.length > 1;
  return (
    <ControlRow
      title={unit.name}
      facts={
        models === 0
          ? 'Left out'
          : joinFacts(holdings, hasOtherBuilds && !editing && counted(builds.length - 1, 'other build'))
      }
      tone={models === 0 ? 'muted' : undefined}
      leading={hasRoomForGlyph && <Icon name={roleGlyph(unit.role)} />}
      end={
        !editing && (
          <Text variant="caption" tone="muted">
            {counted(models, 'model')}
          </Text>
        )
      }
      trailing={
        editing && (
          <Stepper
            label={`${unit.name} models`}
            value={models}
            max={INPUT_LIMITS.quantity}
            onChange={(count) => onChange({ models: count })}
            testID="stepper-models"
          />
        )
      }
      testID={`row-line-${unit.id}`}
    >
      {editing && hasOtherBuilds && (
        <ChoiceChips
          label="Build as"
          hideLabel
          options={builds.map((build) => ({ value: build.id, label: buildLabel(build, builds) }))}
          value={unit.id}
          onChange={(unitId) => onChange({ unitId })}
        />
      )}
    </ControlRow>
  );
}
