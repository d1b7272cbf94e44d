import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { shiftMonth } from '@/lib/dates/months';
import { Box } from '@/platform/elements/box';

export default function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactNode {
  const thisMonth = monthOf(useToday());
  const step = (months: number): void => onChange(shiftMonth(month, months));
  return (
    <Box style={styles.line}>
      <IconButton
        icon="chevron-left"
        label="Earlier month"
        onPress={() => step(-1)}
        testID="button-earlier"
      />
      <Text variant="title" level={2} centred aria-live="polite" style={styles.month}>
        {monthLabel(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Later month"
        disabled={month >= thisMonth}
        onPress={() => step(1)}
        testID="button-later"
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
