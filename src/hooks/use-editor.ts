import { useState } from 'react';

export interface Editor<T> {
  isOpen: boolean;
  /** Undefined while a new one is being made. */
  record: T | undefined;
  open(record?: T): void;
  close(): void;
}

/** Whether a form's dialog is open, and on which record. */
export function useEditor<T = never>(): Editor<T> {
  const [editing, setEditing] = useState<{ record?: T } | null>(null);
  return {
    isOpen: editing !== null,
    record: editing?.record,
    open: (record) => setEditing({ record }),
    close: () => setEditing(null),
  };
}
