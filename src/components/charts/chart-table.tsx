import { type ReactNode, useState } from 'react';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { monthLabel } from '@/lib/dates/labels';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, SIZE, SPACE } from '@/theme/tokens';

export interface Series {
  label: string;
  colour: string;
  /** By month. */
  values: ReadonlyMap<string, number>;
  /** Columns stand on the axis, unless they hang `down` from it or are only a `mark` at their height. */
  draw?: 'down' | 'mark';
  onOpen?: (month: string) => void;
}

type Describe = (value: number) => string;

export function describeMonth({ label, values }: Series, month: string, describe: Describe): string {
  return `${label} in ${monthLabel(month)}: ${describe(values.get(month) ?? 0)}`;
}

function Cell({ series, month, describe }: { series: Series; month: string; describe: Describe }): ReactNode {
  const styles = useStyles();
  const { values, onOpen } = series;
  const value = values.get(month);
  return value && onOpen ? (
    <Touchable
      aria-label={describeMonth(series, month, describe)}
      onPress={() => onOpen(month)}
      style={styles.cell}
    >
      <Text variant="strong" tone="accent">
        {describe(value)}
      </Text>
    </Touchable>
  ) : (
    <Box style={styles.cell}>
      <Text tone={value ? 'text' : 'muted'}>{value === undefined ? 'None' : describe(value)}</Text>
    </Box>
  );
}

/** A chart's figures in words, latest first. Its buttons are thumb-sized, however narrow the columns are. */
export default function ChartTable({
  months,
  series,
  describe,
}: {
  months: readonly string[];
  series: readonly Series[];
  describe: Describe;
}): ReactNode {
  const styles = useStyles();
  const first = useLargeText() ? styles.wholeLine : styles.first;
  const [open, setOpen] = useState(false);
  const listed = months.filter((month) => series.some(({ values }) => values.has(month))).reverse();
  if (listed.length === 0) return null;
  return (
    <Box style={styles.table}>
      <Box style={styles.line}>
        <Touchable
          aria-expanded={open}
          feedback="fade"
          onPress={() => setOpen(!open)}
          style={[first, styles.toggle]}
          testID="button-figures"
        >
          <Text variant="label" tone="accent">
            Figures by month
          </Text>
          <Icon name={open ? 'chevron-down' : 'chevron-right'} size={ICON.sm} />
        </Touchable>
        {open &&
          series.map(({ label }) => (
            <Box key={label} style={styles.cell}>
              <Text variant="label" tone="muted">
                {label}
              </Text>
            </Box>
          ))}
      </Box>
      {open &&
        listed.map((month) => (
          <Box key={month} style={styles.line} testID={`row-figures-${month}`}>
            <Text style={first}>{monthLabel(month)}</Text>
            {series.map((one) => (
              <Cell key={one.label} series={one} month={month} describe={describe} />
            ))}
          </Box>
        ))}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  table: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: HAIRLINE,
    borderColor: colours.rule,
  },
  first: { flex: 4 },
  wholeLine: { width: '100%' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: SIZE.target },
  cell: {
    flex: 3,
    minWidth: SIZE.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: SIZE.target,
  },
}));
