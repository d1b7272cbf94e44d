import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import EmptyPanel from '@/components/ui/empty-panel';
import { useUnfetched } from '@/hooks/use-unfetched';
import { SIZE } from '@/theme/tokens';

const WAYS_IN = 'Scan a box, search the catalogue, or import a list, spreadsheet or backup.';

/** The three ways in. */
export default function EmptyCollection({ title = 'Start your collection' }: { title?: string }): ReactNode {
  const unfetched = useUnfetched();
  return (
    <EmptyPanel {...(unfetched ?? { icon: 'collection', title, message: WAYS_IN })} testID="empty-collection">
      <Cluster style={styles.ways}>
        <Button
          label="Scan a box"
          icon="barcode-scan"
          onPress={() => router.navigate('/scan')}
          style={styles.whole}
        />
        <Button
          kind="outlined"
          label="Search"
          icon="magnify"
          onPress={() => router.navigate('/add')}
          style={styles.half}
        />
        <Button
          kind="outlined"
          label="Import"
          icon="tray-arrow-down"
          onPress={() => router.navigate('/transfer')}
          style={styles.half}
        />
      </Cluster>
    </EmptyPanel>
  );
}

const styles = StyleSheet.create({
  ways: { flex: 1, maxWidth: SIZE.listPane },
  whole: { width: '100%' },
  half: { flexGrow: 1 },
});
