import { sumBy } from '@/lib/lists/sum-by';

/** Shares by weight that add up to `total` exactly. The odd cents go to the largest remainders. */
export function splitMinor(total: number, weights: readonly number[]): number[] {
  const allWeight = sumBy(weights, (weight) => weight);
  const exact = weights.map((weight) =>
    allWeight > 0 ? (total * weight) / allWeight : total / weights.length,
  );
  const shares = exact.map(Math.floor);
  const odd = total - sumBy(shares, (share) => share);
  const byRemainder = exact
    .map((share, index) => ({ index, remainder: share - shares[index] }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, odd)) shares[index] += 1;
  return shares;
}
