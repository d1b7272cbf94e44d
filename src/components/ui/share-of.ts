/** How full a gauge is, from 0 to 1. Nothing out of nothing is empty. */
export function shareOf(value: number, max: number): number {
  return max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
}
