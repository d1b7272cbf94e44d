import { router } from 'expo-router';
import { createStore } from 'zustand';

import { type OpenImport, openImport } from '@/lib/imports/open-import';
import type { Reading } from '@/lib/imports/read-import';

/** What was read, on its way to the preview. It is too large for a route's parameters. */
export const pendingImport = createStore<{ opened: OpenImport | null }>(() => ({ opened: null }));

export async function showPreview(reading: Reading): Promise<void> {
  pendingImport.setState({ opened: await openImport(reading) });
  router.push('/transfer/preview');
}
