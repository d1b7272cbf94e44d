import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createLiveDraft, type LiveTarget } from '@/lib/forms/live-draft';
import { guardPageClose } from '@/platform/page';

import TextField from '../text-field';

/** A field that saves as it is typed in. Give it, or a parent, the record's id as its `key`. */
export default function LiveField<V>({
  value,
  schema,
  onSave,
  ...input
}: LiveTarget<V> &
  Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'onBlur' | 'error'>): ReactNode {
  const [draft] = useState(() => createLiveDraft<V>());
  const { text, error } = useStore(draft.state);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', draft.flush);
    const stopGuarding = guardPageClose(draft.flush);
    return () => {
      subscription.remove();
      stopGuarding();
      draft.flush();
    };
  }, [draft]);

  return (
    <TextField
      value={text ?? value}
      error={error}
      onChangeText={(typed) => draft.type(typed, { value, schema, onSave })}
      onBlur={draft.leave}
      {...input}
    />
  );
}
