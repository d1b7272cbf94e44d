import type { ComponentProps, ReactNode } from 'react';

import CardList, { type CardGroup } from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import Notice from '@/components/ui/notice';
import Row from '@/components/ui/row';
import Text from '@/components/ui/text';
import type { Entry } from '@/lib/armies/entries';
import { followersOf, slotsOf } from '@/lib/armies/followers';
import type { Group } from '@/lib/armies/groups';
import { describePoints } from '@/lib/armies/labels';
import type { ArmySheet } from '@/lib/armies/sheet';
import type { Problem } from '@/lib/armies/validate';
import { groupBy } from '@/lib/lists/group-by';
import { formatCount, joinFacts } from '@/lib/text/counted';

import ArmyHero from './army-hero';
import CardSlice from './card-slice';
import LineRow from './line-row';
import ProblemNotes from './problem-notes';

/** A line, or what is said of its group: the rules that it breaks, or the points that it adds. */
type Item =
  | Entry
  | { id: 'problems'; problems: Problem[] }
  | { id: 'surcharge'; surcharge: number }
  | { id: 'extra'; extraPoints: number };

function countOf(group: Group): string {
  const size =
    group.kind === 'regiment'
      ? `${followersOf(group).length}/${slotsOf(group)}`
      : formatCount(group.entries.length);
  return joinFacts(size, describePoints(group.points));
}

/** An army's hero and lines, as a list that scrolls itself. It reads no store, and is read-only unless given controls. */
export default function ArmyLines({
  sheet,
  colour,
  badge,
  empty,
  footer,
  actionOf,
  rowOf,
  onEditExtra,
}: Pick<ComponentProps<typeof ArmyHero>, 'colour' | 'badge'> & {
  sheet: ArmySheet;
  empty?: ReactNode;
  footer?: ReactNode;
  /** A control for a group's header. */
  actionOf?: (group: Group) => ReactNode;
  /** Further props for a line's row. */
  rowOf?: (entry: Entry) => Partial<ComponentProps<typeof Row>>;
  onEditExtra?: () => void;
}): ReactNode {
  const problems = groupBy(sheet.problems, ({ at }) => at);
  const groups = sheet.groups.map((group): CardGroup<Item> => {
    const { key, title, entries, surcharge } = group;
    const own = problems.get(key);
    const items: Item[] = own ? [{ id: 'problems', problems: own }, ...entries] : [...entries];
    if (surcharge > 0) items.push({ id: 'surcharge', surcharge });
    return { key, title, items, count: countOf(group), action: actionOf?.(group) };
  });
  const { extraPoints } = sheet;
  if (extraPoints > 0)
    groups.push({
      key: 'extra',
      title: 'Other points',
      count: describePoints(extraPoints),
      items: [{ id: 'extra', extraPoints }],
    });

  function renderRow(item: Item, position: CardPosition | undefined): ReactNode {
    if ('name' in item)
      return (
        <LineRow entry={item} problems={problems.get(item.id) ?? []} position={position} {...rowOf?.(item)} />
      );
    if ('extraPoints' in item)
      return (
        <Row
          title="Not on any unit"
          facts="Such as a paid lore, or an entry that an import skipped"
          chevron={Boolean(onEditExtra)}
          onPress={onEditExtra}
          position={position}
          testID="row-extra-points"
        />
      );
    return (
      <CardSlice position={position}>
        {'problems' in item ? (
          <ProblemNotes problems={item.problems} />
        ) : (
          <Text variant="caption" tone="muted">
            Each auxiliary after the first costs extra: {describePoints(item.surcharge)} in all.
          </Text>
        )}
      </CardSlice>
    );
  }

  return (
    <CardList
      groups={groups}
      keyOf={(item) => item.id}
      renderRow={renderRow}
      header={
        <>
          <ArmyHero sheet={sheet} colour={colour} badge={badge} />
          {problems.get(null)?.map(({ message }) => (
            <Notice key={message} tone="danger" message={message} testID="text-problem" />
          ))}
        </>
      }
      empty={empty}
      footer={footer}
      foldable={false}
      testID="list-lines"
    />
  );
}
