import { type ReactNode, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { INPUT_LIMITS } from '@contract/input-limits';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

import Icon from './icon';
import IconButton from './icon-button';
import { sized } from './sized-type';

export default function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  trailing,
  testID,
}: {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** Sits beside the field, as a filter or scan button does. */
  trailing?: ReactNode;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const placeholder = useLargeText() ? 'Search' : label;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <Box style={styles.line}>
      <Box style={[styles.box, focused && styles.focused]}>
        <Icon name="magnify" size={ICON.md} tone="muted" />
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colours.muted}
          cursorColor={colours.accent}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={INPUT_LIMITS.nameLength}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          testID={testID}
        />
        {value !== '' && <IconButton icon="close" label="Clear search" tone="muted" onPress={clear} />}
      </Box>
      {trailing}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  focused: {
    borderColor: colours.accent,
    outlineColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: HAIRLINE,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.sm,
    fontFamily: TYPE.lead.fontFamily,
    fontSize: sized(TYPE.lead).fontSize,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
