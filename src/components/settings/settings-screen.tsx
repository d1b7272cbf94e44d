import type { ReactNode } from 'react';

import AccountSection from '@/components/account/account-section';
import SyncSection from '@/components/account/sync-section';
import Screen from '@/components/ui/screen';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" back="/more" testID="screen-settings">
      <SyncSection />
      <AccountSection />
    </Screen>
  );
}
