import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fields } from '@contract/records/table';

import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import Text from '@/components/ui/text';
import { factionName } from '@/lib/catalogue/factions';
import type { FactionGroup } from '@/lib/collection/grouping';
import { roleCounters } from '@/lib/collection/role-counters';
import type { ShownUnit } from '@/lib/collection/shown-unit';
import { percentFinished, tallyFacts, tallyOf } from '@/lib/collection/tally';

import RoleCounters from './role-counters';

/** The groups that `byFaction` makes, each with its stage bar and role counters. It reads no store. */
export default function FactionList({
  factions,
  targets,
  colours,
  selectedId,
  header,
  empty,
  footer,
  onOpen,
}: {
  factions: readonly FactionGroup<ShownUnit>[];
  /** Without them, as for a friend, the counters only count. */
  targets?: readonly Fields<'roleTarget'>[];
  colours?: ReadonlyMap<string, string>;
  selectedId?: string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  onOpen: (factionId: string) => void;
}): ReactNode {
  function renderRow({ factionId, units }: FactionGroup<ShownUnit>, position?: CardPosition): ReactNode {
    const name = factionName(factionId);
    const colour = colours?.get(factionId);
    const tally = tallyOf(units);
    return (
      <Row
        title={name}
        badge={
          tally.models > 0 && (
            <Text variant="heading" tone="accent" style={styles.percent}>
              {percentFinished(tally)}%
            </Text>
          )
        }
        facts={tallyFacts(tally)}
        leading={<Monogram name={name} colour={colour} />}
        footer={
          <>
            <StageBar counts={tally.stages} />
            <RoleCounters brief counters={roleCounters(factionId, units, targets)} colour={colour} />
          </>
        }
        position={position}
        selected={factionId === selectedId}
        onPress={() => onOpen(factionId)}
        testID={`row-faction-${factionId}`}
      />
    );
  }

  return (
    <CardList
      items={factions}
      keyOf={({ factionId }) => factionId}
      renderRow={renderRow}
      leading={4}
      header={header}
      empty={empty}
      footer={footer}
      testID="list-factions"
    />
  );
}

const styles = StyleSheet.create({ percent: { marginLeft: 'auto' } });
