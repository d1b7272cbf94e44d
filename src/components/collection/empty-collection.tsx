import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import EmptyPanel from '@/components/ui/empty-panel';
import { useStoreQuery } from '@/hooks/use-records';
import { useLinkState, useUser } from '@/hooks/use-session';
import { SIZE } from '@/theme/tokens';

const WAYS_IN = 'Scan a box, search the catalogue, or import a list, spreadsheet or backup.';

const FETCHING = {
  icon: 'cloud-outline',
  title: 'Checking your account',
  message: 'Units from your other devices will be here in a moment.',
} as const;

const UNREACHED = {
  icon: 'cloud-off-outline',
  title: 'Not synced yet',
  message: 'Units from your other devices arrive once this one can sync. You can add more meanwhile.',
} as const;

/** On a new phone, a collection that has not arrived yet must not look lost. */
function useUnfetched(): typeof FETCHING | typeof UNREACHED | undefined {
  const user = useUser();
  const isEmpty = useStoreQuery(({ records }) => records.all('ownedUnit').length === 0);
  const { syncedAt, failure } = useLinkState((state) => state);
  if (!user || !isEmpty || syncedAt !== null) return undefined;
  return failure ? UNREACHED : FETCHING;
}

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
