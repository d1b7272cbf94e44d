import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type MD3Theme, ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { dayOf } from '@/lib/dates/days';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import Button from './button';
import Dialog from './dialog';
import { sized } from './sized-type';

const LOCALE = 'en-GB';
const SIX_WEEKS_HIGH = 430;
/** From its default of 1800, the list of years is too long to open at the right one. */
const FIRST_YEAR = 1970;
/** As far as the calendar lets its text grow on a phone. Its days are of a fixed size. */
const TEXT_SCALE = 1.5;

// Registering here, not as the module loads, keeps the library from running until a calendar opens.
function locale(): string {
  registerTranslation(LOCALE, enGB);
  return LOCALE;
}

function dateOf(day: string | null | undefined): Date | undefined {
  return day ? parseISO(day) : undefined;
}

function calendarTheme({ colors, fonts, ...theme }: MD3Theme): MD3Theme {
  return {
    ...theme,
    // The calendar fades its month and weekdays, which would leave muted text too faint.
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: sized(fonts.bodyMedium, TEXT_SCALE),
      bodyLarge: sized(fonts.bodyLarge, TEXT_SCALE),
      titleSmall: sized(fonts.titleSmall, TEXT_SCALE),
    },
  };
}

/** A calendar that closes on a choice. Days are YYYY-MM-DD. */
export default function DateDialog({
  title,
  value,
  onChange,
  onClear,
  clearLabel = 'Clear',
  earliest,
  latest,
  onClose,
}: {
  title: string;
  value: string | null;
  onChange: (day: string) => void;
  onClear?: () => void;
  clearLabel?: string;
  earliest?: string;
  latest?: string;
  onClose: () => void;
}): ReactNode {
  const theme = useTheme();

  function choose(date: Date | undefined): void {
    onClose();
    if (date) onChange(dayOf(date, null));
    else onClear?.();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      secondary={onClear && <Button kind="outlined" label={clearLabel} onPress={() => choose(undefined)} />}
      testID="dialog-date"
    >
      <Box style={styles.calendar}>
        <ThemeProvider theme={calendarTheme(theme)}>
          <Calendar
            locale={locale()}
            mode="single"
            startWeekOnMonday
            startYear={Math.min(FIRST_YEAR, dateOf(value)?.getFullYear() ?? FIRST_YEAR)}
            date={dateOf(value)}
            validRange={{ startDate: dateOf(earliest), endDate: dateOf(latest) }}
            onChange={({ date }) => choose(date)}
          />
        </ThemeProvider>
      </Box>
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: SIX_WEEKS_HIGH, marginHorizontal: -SPACE.lg } });
