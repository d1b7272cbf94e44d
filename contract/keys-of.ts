/** `Object.keys` for a table that is written out in the code, and so has no keys beyond its type's. */
export function keysOf<K extends string>(table: Record<K, unknown>): K[] {
  return Object.keys(table) as K[];
}
