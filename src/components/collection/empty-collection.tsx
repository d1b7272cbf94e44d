import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';

/** The three ways in. */
export default function EmptyCollection({ title = 'Start your collection' }: { title?: string }): ReactNode {
  return (
    <EmptyPanel
      icon="collection"
      title={title}
      message="Scan a box, search the catalogue, or import a list or spreadsheet."
      testID="empty-collection"
    >
      <Button label="Scan a box" icon="barcode-scan" onPress={() => router.navigate('/scan')} />
      <Button kind="outlined" label="Search" icon="magnify" onPress={() => router.navigate('/add')} />
      <Button
        kind="outlined"
        label="Import"
        icon="tray-arrow-down"
        onPress={() => router.navigate('/transfer')}
      />
    </EmptyPanel>
  );
}
