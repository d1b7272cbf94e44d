import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';

import type { Currency } from '@contract/vocabulary';

import { factionLink } from '@/components/collection/links';
import IconTile from '@/components/ui/icon-tile';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useColours } from '@/hooks/use-colours';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useRecords } from '@/hooks/use-records';
import { factionName } from '@/lib/catalogue/factions';
import { formatMinor } from '@/lib/money/format-money';
import { type LedgerLine, spentByFaction, totalOf } from '@/lib/spending/ledger';
import { joinFacts } from '@/lib/text/counted';
import { SIZE } from '@/theme/tokens';

const THINNEST_PERCENT = 2;

export default function FactionSpending({
  lines,
  currency,
}: {
  lines: LedgerLine[];
  currency: Currency;
}): ReactNode {
  const { accent, border } = useColours();
  const colours = useFactionColours();
  const shares = spentByFaction(lines, useRecords('ownedUnit'));
  const most = Math.max(...shares.map(({ minor }) => minor));
  const total = totalOf(lines);
  return (
    <Section title="By faction" icon="armies" ruled>
      {shares.length === 0 && (
        <Row
          title="Nothing to divide yet"
          facts="A purchase counts toward the faction of its unit, or the factions of its box."
        />
      )}
      {shares.map(({ key, minor }) => (
        <Row
          key={key}
          title={key ? factionName(key) : 'Not linked to a unit'}
          facts={joinFacts(formatMinor(minor, currency), `${Math.round((100 * minor) / total)}%`)}
          leading={
            key ? (
              <Monogram name={factionName(key)} colour={colours.get(key)} />
            ) : (
              <IconTile icon="tag-outline" />
            )
          }
          footer={
            <Svg aria-hidden width="100%" height={SIZE.bar}>
              <Rect
                width={`${Math.max(THINNEST_PERCENT, (100 * minor) / most)}%`}
                height={SIZE.bar}
                rx={SIZE.bar / 2}
                fill={key ? (colours.get(key) ?? accent) : border}
              />
            </Svg>
          }
          onPress={key ? () => router.push(factionLink(key)) : undefined}
          testID={`row-spent-${key ?? 'unlinked'}`}
        />
      ))}
    </Section>
  );
}
