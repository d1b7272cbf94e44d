import { dequal } from 'dequal/lite';

/** What a form changed. Saving the rest too would overwrite edits that synced in while it was open. */
export function changedFields<P extends object>(opened: object, patch: P): P {
  const before = new Map(Object.entries(opened));
  const changed = { ...patch };
  for (const field in changed) if (dequal(changed[field], before.get(field))) delete changed[field];
  return changed;
}
