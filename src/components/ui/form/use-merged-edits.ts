import { useState } from 'react';

import type { Patch } from '@contract/records/codec';
import type { RecordType, Saved } from '@contract/records/table';

import { useWorkspace } from '@/hooks/use-workspace';
import { mergeEdits } from '@/lib/forms/merge-edits';

/** Turns a form's fields into an update of its record that spares whatever synced in while the form was open. */
export function useMergedEdits<T extends RecordType>(
  type: T,
  id: string | undefined,
): (typed: Patch<T>) => (held: Saved<T>) => Patch<T> {
  const { records } = useWorkspace().store;
  const [opened] = useState(() => (id ? records.get(type, id) : undefined));
  return (typed) => (held) => mergeEdits(type, { opened: opened ?? held, held, typed });
}
