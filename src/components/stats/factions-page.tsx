import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import Columns from '@/components/ui/columns';
import EmptyPanel from '@/components/ui/empty-panel';
import IconTile from '@/components/ui/icon-tile';
import Monogram from '@/components/ui/monogram';
import RingGauge from '@/components/ui/ring-gauge';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { factionName } from '@/lib/catalogue/factions';
import { percentFinished, tallyOf } from '@/lib/collection/tally';
import { sortBy } from '@/lib/lists/sort-by';
import { effortTally, ownedBy } from '@/lib/stats/breakdowns';
import type { Scope } from '@/lib/stats/scope';
import { roleGlyph } from '@/theme/glyphs';

import GroupRows from './group-rows';

function EffortSection({ scope }: { scope: Scope }): ReactNode {
  const gauges = [
    { label: 'Finished by models', tone: 'success', tally: tallyOf(scope.units) },
    { label: 'Finished by effort', tone: 'accent', tally: effortTally(scope.units) },
  ] as const;
  return (
    <Section title="Weighted by effort" icon="workbench" testID="section-effort">
      <Cluster justify="around">
        {gauges.map(({ label, tone, tally }) => (
          <RingGauge
            key={label}
            label={label}
            tone={tone}
            value={tally.stages.finished}
            max={tally.models}
            figure={`${percentFinished(tally)}%`}
          />
        ))}
      </Cluster>
      <Text variant="caption" tone="muted" centred>
        By effort, a model of effort 5 counts as five of effort 1.
      </Text>
      <RowGroup bleed>
        <GroupRows
          groups={sortBy(ownedBy(scope, 'effort'), ({ key }) => key)}
          titleOf={(effort) => `Effort ${effort}`}
        />
      </RowGroup>
    </Section>
  );
}

export default function FactionsPage({ scope }: { scope: Scope }): ReactNode {
  const colours = useFactionColours();
  const factions = ownedBy(scope, 'faction');
  if (factions.length === 0) {
    return (
      <EmptyPanel
        icon="armies"
        title="No models to compare"
        message="A faction shows here once you own a unit of it. The wishlist does not count."
      />
    );
  }
  return (
    <Columns
      first={
        <>
          <Section title="By faction" icon="armies" count={factions.length} ruled>
            <GroupRows
              groups={factions}
              titleOf={factionName}
              leadingOf={(id) => <Monogram name={factionName(id)} colour={colours.get(id)} />}
            />
          </Section>
          <Section title="By role" icon="role-battleline" ruled startFolded>
            <GroupRows
              groups={ownedBy(scope, 'role')}
              titleOf={(role) => ROLE_LABELS[role]}
              leadingOf={(role) => <IconTile icon={roleGlyph(role)} />}
            />
          </Section>
        </>
      }
      second={<EffortSection scope={scope} />}
    />
  );
}
