/** Adds up the amounts that share a key. */
export function totalsBy<K>(amounts: Iterable<readonly [key: K, amount: number]>): Map<K, number> {
  const totals = new Map<K, number>();
  for (const [key, amount] of amounts) totals.set(key, (totals.get(key) ?? 0) + amount);
  return totals;
}
