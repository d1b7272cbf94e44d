import type { ReactNode, Ref } from 'react';
import type { TextInput as NativeInput, TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { useTextScale } from '@/hooks/use-layout';
import { GROWS_WITH_TEXT } from '@/platform/growing-field';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { TYPE } from '@/theme/typography';

import Field from './field';
import { sized } from './sized-type';

/** A labelled input. Forms use it through `FormText`, and screens that save as they go through `LiveField`. */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  multiline,
  inputRef,
  ...input
}: Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onFocus'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'inputMode'
  | 'enterKeyHint'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'selectTextOnFocus'
  | 'readOnly'
  | 'multiline'
  | 'testID'
> & {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  inputRef?: Ref<NativeInput>;
}): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const height = SIZE.target + TYPE.lead.lineHeight * Math.max(0, useTextScale() - 1);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        autoComplete="off"
        multiline={multiline}
        placeholderTextColor={colours.muted}
        style={[styles.input, !multiline && { height }]}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, multiline && styles.lines]}
        {...input}
      />
    </Field>
  );
}

const useStyles = makeStyles((colours) => ({
  input: { backgroundColor: colours.card, fontSize: sized(TYPE.lead).fontSize },
  outline: { borderRadius: RADIUS.field },
  content: { minWidth: 0, paddingLeft: SPACE.md },
  lines: {
    ...GROWS_WITH_TEXT,
    minHeight: SIZE.target * 2.5,
    maxHeight: SIZE.target * 6,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
  },
}));
