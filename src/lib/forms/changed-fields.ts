import { dequal } from 'dequal/lite';

/**
 * What a form changed. Saving the rest too would overwrite edits that synced in while it was open.
 * Fields that only make sense `together` all count as changed when one is.
 */
export function changedFields<P extends object>(
  opened: object,
  patch: P,
  together: readonly (readonly (keyof P)[])[] = [],
): P {
  const before = new Map(Object.entries(opened));
  const changed = { ...patch };
  for (const field in changed) if (dequal(changed[field], before.get(field))) delete changed[field];
  for (const group of together) {
    if (group.some((field) => field in changed)) for (const field of group) changed[field] = patch[field];
  }
  return changed;
}

/** The list as it is `held` now, with what a form added and removed since it was `opened`. */
export function withListEdits<T>(held: readonly T[], opened: readonly T[], chosen: readonly T[]): T[] {
  const [before, after] = [new Set(opened), new Set(chosen)];
  const kept = held.filter((item) => after.has(item) || !before.has(item));
  return [...new Set([...kept, ...chosen.filter((item) => !before.has(item))])];
}
