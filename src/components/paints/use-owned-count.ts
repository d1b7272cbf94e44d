import { useStoreQuery } from '@/hooks/use-records';
import type { Paint } from '@/lib/paints/paint';

export function useOwnedCount(paints: readonly Paint[]): number {
  return useStoreQuery(({ records }) => paints.filter(({ id }) => records.get('paint', id)?.owned).length);
}
