import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import StatusChip from '@/components/ui/status-chip';
import Text from '@/components/ui/text';
import { type ShownUnit, unitFacts, unitName } from '@/lib/collection/shown-unit';
import { roleGlyph } from '@/theme/glyphs';
import { SIZE, SPACE } from '@/theme/tokens';

/** A unit in any list. It reads no store, and whatever `Row` takes replaces its own choice. */
export default function UnitRow({
  unit,
  note,
  onMove,
  end,
  ...row
}: Partial<ComponentProps<typeof Row>> & {
  unit: ShownUnit;
  /** A second line of facts. */
  note?: string;
  /** Makes the status chip a button. */
  onMove?: () => void;
}): ReactNode {
  const name = unitName(unit);
  // With nothing else beside it, the chip sits at the top, and the note and the bar run on beneath it.
  const raised = !end;
  const chip = (
    <View style={[raised && styles.raised, onMove ? raised && styles.button : styles.inside]}>
      <StatusChip status={unit.status} subject={name} onPress={onMove} testID={`chip-status-${unit.id}`} />
    </View>
  );
  return (
    <Row
      title={name}
      facts={unitFacts(unit)}
      icon={roleGlyph(unit.role)}
      footer={
        <View style={raised && styles.underChip}>
          {note ? (
            <Text variant="caption" tone="muted" style={styles.note}>
              {note}
            </Text>
          ) : null}
          <StageBar counts={unit.stages} />
        </View>
      }
      end={
        <>
          {end}
          {!onMove && chip}
        </>
      }
      trailing={onMove && chip}
      testID={`row-unit-${unit.id}`}
      {...row}
    />
  );
}

// `inside` and `button` put the chip in the same place, so that starting a selection moves nothing.
const styles = StyleSheet.create({
  raised: { alignSelf: 'flex-start' },
  inside: { marginRight: -SPACE.xs },
  button: { marginTop: SPACE.xs },
  underChip: { marginRight: -(SIZE.statusChip + SPACE.sm) },
  note: { marginTop: -SPACE.xs, marginBottom: SPACE.xs + SPACE.hair },
});
