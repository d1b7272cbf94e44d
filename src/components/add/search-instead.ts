import { router } from 'expo-router';

/** Leaves Scan for Add's search field. `scan` is the code that was not recognised, or "refused". */
export function searchInstead(scan: string): void {
  router.dismissTo({ pathname: '/add', params: { scan } });
}
