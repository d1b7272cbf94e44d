import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import Field from './field';
import Icon, { type IconName } from './icon';
import Text from './text';
import Touchable from './touchable';

/** Looks like an input, and opens a picker. */
export default function PickerField({
  label,
  hideLabel,
  shown,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  error,
  disabled,
  onPress,
  testID,
}: {
  label: string;
  hideLabel?: boolean;
  shown: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const lines = useLargeText() ? 3 : 1;
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown ?? placeholder}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
        testID={testID}
      >
        <Text variant="lead" tone={shown ? 'text' : 'muted'} numberOfLines={lines} style={styles.value}>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} size={ICON.md} tone="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: HAIRLINE,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  invalid: { borderColor: colours.danger },
  value: { flex: 1 },
}));
