import { type ReactNode, useState } from 'react';

import type { Stage } from '@contract/vocabulary';

import NotSyncedPill from '@/components/account/not-synced-pill';
import PhotoImage from '@/components/photos/photo-image';
import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import Pill from '@/components/ui/pill';
import StageBar from '@/components/ui/stage-bar';
import StatusChip from '@/components/ui/status-chip';
import { ROLE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { useAwaitingRepair } from '@/hooks/use-awaiting-repair';
import { useCover } from '@/hooks/use-photos';
import { useUnitActions } from '@/hooks/use-unit-actions';
import { factionName } from '@/lib/catalogue/factions';
import { type Move, onwardMove } from '@/lib/collection/moves';
import { isOwned, type OwnedUnit, unitFacts, unitName } from '@/lib/collection/shown-unit';
import { formatCount } from '@/lib/text/counted';
import { roleGlyph } from '@/theme/glyphs';

import MoveModelsDialog from '../move-models-dialog';
import StageTiles from './stage-tiles';

function describeOnward({ models, stages }: OwnedUnit, { from, to }: Move): string {
  if (!from) return 'I own it now';
  return `Move ${models > 1 ? `${formatCount(stages[from])} ` : ''}to ${STATUS_LABELS[to]}`;
}

export default function UnitHero({ unit }: { unit: OwnedUnit }): ReactNode {
  const actions = useUnitActions();
  const cover = useCover(unit.id);
  const needsRepair = useAwaitingRepair().has(unit.id);
  const [moving, setMoving] = useState<{ from?: Stage }>();
  const onward = onwardMove(unit);

  return (
    <>
      <HeroCard
        title={unitName(unit)}
        subtitle={unitFacts(unit)}
        backdrop={cover && <PhotoImage photo={cover} size="full" />}
        pills={
          <>
            <Pill label={ROLE_LABELS[unit.role]} icon={roleGlyph(unit.role)} tone="accent" />
            <Pill label={factionName(unit.factionId)} />
            {unit.subFactionId && <Pill label={factionName(unit.subFactionId)} />}
            {needsRepair && (
              <Pill label="Needs repair" icon="wrench-outline" tone="warning" testID="pill-needs-repair" />
            )}
            <NotSyncedPill type="ownedUnit" id={unit.id} />
          </>
        }
        testID="hero-unit"
      >
        <StageBar thick counts={unit.stages} />
        {isOwned(unit) && <StageTiles counts={unit.stages} onPress={(from) => setMoving({ from })} />}
        <Cluster justify="between">
          <StatusChip status={unit.status} onPress={() => setMoving({})} testID="chip-unit-status" />
          {onward && (
            <Button
              label={describeOnward(unit, onward)}
              onPress={() => actions.move(unit, onward)}
              testID="button-move-on"
            />
          )}
        </Cluster>
      </HeroCard>
      {moving && (
        <MoveModelsDialog unitId={unit.id} startFrom={moving.from} onClose={() => setMoving(undefined)} />
      )}
    </>
  );
}
