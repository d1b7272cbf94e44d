/** A sorted copy, least key first. Each key is worked out once, and ties keep their order. */
export function sortBy<T>(items: Iterable<T>, keyOf: (item: T) => string | number): T[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
