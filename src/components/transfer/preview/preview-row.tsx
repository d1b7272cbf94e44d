import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import type { CardPosition } from '@/components/ui/card-styles';
import CheckMark from '@/components/ui/check-mark';
import ControlRow from '@/components/ui/control-row';
import Icon from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import Text from '@/components/ui/text';
import type { Entry, PlannedRow } from '@/lib/imports/plan';
import { ICON } from '@/theme/tokens';

const MARKS = {
  new: { name: 'minus', tone: 'muted' },
  duplicate: { name: 'content-copy', tone: 'muted' },
  unknown: { name: 'alert-outline', tone: 'warning' },
  faulty: { name: 'alert-circle-outline', tone: 'danger' },
} as const;

export default function PreviewRow({
  row,
  position,
  end,
  onTick,
  onMatch,
}: {
  row: PlannedRow;
  position: CardPosition | undefined;
  end?: ReactNode;
  onTick: (ticked: boolean) => void;
  onMatch: (entry: Entry) => void;
}): ReactNode {
  const { index, name, facts, state, notes, ticked, entry } = row;
  const match =
    entry &&
    (state === 'unknown' ? (
      <Button kind="text" label="Match" accessibleName={`Match ${name}`} onPress={() => onMatch(entry)} />
    ) : (
      <IconButton
        icon="pencil-outline"
        tone="muted"
        label={`Change the match for ${name}`}
        onPress={() => onMatch(entry)}
      />
    ));
  const Frame = state === 'unknown' ? ControlRow : Row;
  return (
    <Frame
      position={position}
      title={name}
      facts={facts}
      {...(ticked !== null && { role: 'checkbox', 'aria-checked': ticked, onPress: () => onTick(!ticked) })}
      leading={ticked === null ? <Icon {...MARKS[state]} size={ICON.md} /> : <CheckMark checked={ticked} />}
      badge={state === 'duplicate' && <Pill label="Duplicate" tone="warning" />}
      footer={
        notes.length > 0 && (
          <Text variant="caption" tone={state === 'faulty' ? 'danger' : undefined}>
            {notes.join('\n')}
          </Text>
        )
      }
      end={end}
      trailing={match}
      testID={`row-import-${index}`}
    />
  );
}
