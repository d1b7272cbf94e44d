import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Row from '@/components/ui/row';
import { offlineCopy } from '@/platform/offline-copy-state';

const DURABLE = 'This browser keeps the app and your collection until you clear them';
const AT_RISK = 'This browser may clear its storage when space is short. Install the app, and keep a backup.';

/** For a ruled section of Settings. */
export default function HelpRows(): ReactNode {
  const { isReady, isDurable } = useStore(offlineCopy);
  return (
    <>
      <Row
        icon="lock-outline"
        title="Privacy"
        facts="What is kept, and who sees it"
        chevron
        onPress={() => router.push('/privacy')}
        testID="link-privacy"
      />
      <Row
        icon="wrench-outline"
        title="Diagnostics"
        facts="A log of what went wrong, kept on this device"
        chevron
        onPress={() => router.push('/diagnostics')}
        testID="link-diagnostics"
      />
      {isReady && (
        <Row
          icon="cloud-off-outline"
          title="Ready to use offline"
          facts={isDurable ? DURABLE : AT_RISK}
          testID="row-offline-copy"
        />
      )}
    </>
  );
}
