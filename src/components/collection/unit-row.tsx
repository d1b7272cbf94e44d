import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import StatusChip from '@/components/ui/status-chip';
import { type ShownUnit, unitFacts, unitName } from '@/lib/collection/shown-unit';
import { roleGlyph } from '@/theme/glyphs';
import { SPACE } from '@/theme/tokens';

/** A unit in any list. It reads no store, and whatever `Row` takes replaces its own choice. */
export default function UnitRow({
  unit,
  onMove,
  end,
  ...row
}: Partial<ComponentProps<typeof Row>> & {
  unit: ShownUnit;
  /** Makes the status chip a button. */
  onMove?: () => void;
}): ReactNode {
  const name = unitName(unit);
  const chip = (
    <StatusChip status={unit.status} subject={name} onPress={onMove} testID={`chip-status-${unit.id}`} />
  );
  return (
    <Row
      title={name}
      facts={unitFacts(unit)}
      icon={roleGlyph(unit.role)}
      footer={<StageBar counts={unit.stages} />}
      end={
        <>
          {end}
          {!onMove && <View style={styles.inside}>{chip}</View>}
        </>
      }
      trailing={onMove && chip}
      testID={`row-unit-${unit.id}`}
      {...row}
    />
  );
}

// Puts the chip where it sits as a button, so that starting a selection moves nothing.
const styles = StyleSheet.create({ inside: { marginRight: -SPACE.xs } });
