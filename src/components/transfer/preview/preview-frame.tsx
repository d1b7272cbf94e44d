import { type ReactNode, useState } from 'react';

import Button from '@/components/ui/button';
import CardList, { type CardGroup } from '@/components/ui/card-list';
import { goBack } from '@/components/ui/go-back';
import Loading from '@/components/ui/loading';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { nextFrame } from '@/hooks/use-busy';
import type { Entry, PlannedRow, Ticks } from '@/lib/imports/plan';

import LimitNotice, { type ImportLimit } from './limit-notice';
import PreviewRow from './preview-row';

function withTickAll<R extends PlannedRow>(
  group: CardGroup<R>,
  onTicks: (ticks: Ticks) => void,
): CardGroup<R> {
  const tickable = group.items.filter(({ ticked }) => ticked !== null);
  if (tickable.length < 2) return group;
  const tick = !tickable.some(({ ticked }) => ticked);
  const label = tick ? 'Tick all' : 'Untick all';
  const tickAll = (): void => onTicks(new Map(tickable.map(({ index }) => [index, tick])));
  return {
    ...group,
    action: (
      <Button kind="text" label={label} accessibleName={`${label}: ${group.title}`} onPress={tickAll} />
    ),
  };
}

/** What every preview shares: its rows in a virtual list, their ticks, and the button that confirms. */
export default function PreviewFrame<R extends PlannedRow>({
  title,
  groups,
  limit,
  startFolded,
  endOf,
  onTicks,
  onMatch,
  confirmLabel,
  blocker,
  onConfirm,
  dialogs,
  children,
}: {
  title: string;
  groups: readonly CardGroup<R>[];
  limit?: ImportLimit;
  startFolded?: boolean;
  endOf?: (row: R) => ReactNode;
  /** Gets only the ticks that changed. */
  onTicks: (ticks: Ticks) => void;
  onMatch?: (entry: Entry) => void;
  confirmLabel: string;
  /** What must happen before the import can be confirmed. */
  blocker: string | false;
  /** Resolves to something once it is saved. */
  onConfirm: () => Promise<object | undefined>;
  dialogs?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [saving, setSaving] = useState(false);

  async function confirm(): Promise<void> {
    setSaving(true);
    await nextFrame();
    if (await onConfirm()) goBack('/transfer');
    else setSaving(false);
  }

  const confirmation = (
    <>
      {blocker && (
        <Text variant="caption" tone="muted" centred>
          {blocker}
        </Text>
      )}
      <Button label={confirmLabel} disabled={Boolean(blocker)} onPress={confirm} testID="button-import" />
    </>
  );
  const footer = limit ? (
    <LimitNotice limit={limit} rows={groups.flatMap(({ items }) => items)} onTicks={onTicks}>
      {confirmation}
    </LimitNotice>
  ) : (
    confirmation
  );

  // Once saved, every row would turn into a duplicate of itself as the screen slides away.
  return (
    <Screen
      title={title}
      back="/transfer"
      scroll={false}
      footer={!saving && footer}
      testID="screen-import-preview"
    >
      {saving ? (
        <Loading label="Saving" />
      ) : (
        <CardList
          groups={groups.filter(({ items }) => items.length > 0).map((group) => withTickAll(group, onTicks))}
          startFolded={startFolded}
          keyOf={({ index }) => String(index)}
          renderRow={(row, position) => (
            <PreviewRow
              row={row}
              position={position}
              end={endOf?.(row)}
              onTick={(ticked) => onTicks(new Map([[row.index, ticked]]))}
              onMatch={(entry) => onMatch?.(entry)}
            />
          )}
          header={children}
        />
      )}
      {dialogs}
    </Screen>
  );
}
