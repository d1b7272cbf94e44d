import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Row from '@/components/ui/row';
import StageBar from '@/components/ui/stage-bar';
import StatusChip from '@/components/ui/status-chip';
import Text from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-layout';
import { type ShownUnit, stageFacts, unitFacts, unitName } from '@/lib/collection/shown-unit';
import { joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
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
  // Large text needs the row's whole width, so the glyph goes and the chip moves below.
  const stacked = useLargeText() && !end;
  // With nothing else beside it, the chip sits at the top, and the note and the bar run on beneath it.
  const raised = !end && !stacked;
  const stages = stageFacts(unit.stages);
  // The chip names only the least advanced stage.
  const remarks = joinFacts(stages.length > 1 && stages.join(', '), note);
  const chip = (
    <Box style={[!end && styles.start, onMove ? raised && styles.button : styles.inside]}>
      <StatusChip status={unit.status} subject={name} onPress={onMove} testID={`chip-status-${unit.id}`} />
    </Box>
  );
  return (
    <Row
      title={name}
      facts={unitFacts(unit)}
      icon={stacked ? undefined : roleGlyph(unit.role)}
      footer={
        <>
          <Box style={raised && styles.underChip}>
            {remarks ? (
              <Text variant="caption" tone="muted" style={styles.note}>
                {remarks}
              </Text>
            ) : null}
            <StageBar counts={unit.stages} />
          </Box>
          {stacked && !onMove && chip}
        </>
      }
      end={
        <>
          {end}
          {!stacked && !onMove && chip}
        </>
      }
      {...(onMove && (stacked ? { children: chip } : { trailing: chip }))}
      testID={`row-unit-${unit.id}`}
      {...row}
    />
  );
}

// `inside` and `button` put the chip in the same place, so that starting a selection moves nothing.
const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
  inside: { marginRight: -SPACE.xs },
  button: { marginTop: SPACE.xs },
  underChip: { marginRight: -(SIZE.statusChip + SPACE.sm) },
  note: { marginTop: -SPACE.xs, marginBottom: SPACE.xs + SPACE.hair },
});
