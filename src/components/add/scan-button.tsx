import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import IconButton from '@/components/ui/icon-button';
import { useLargeText } from '@/hooks/use-layout';

const SCAN = {
  icon: 'barcode-scan',
  label: 'Scan',
  onPress: (): void => router.push('/scan'),
  testID: 'button-scan',
} as const;

/** Sits beside the search field, and gives up its word when large text needs the room. */
export default function ScanButton(): ReactNode {
  return useLargeText() ? <IconButton outlined {...SCAN} /> : <Button {...SCAN} />;
}
