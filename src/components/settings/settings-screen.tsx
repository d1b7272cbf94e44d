import { router } from 'expo-router';
import type { ReactNode } from 'react';

import AccountSection from '@/components/account/account-section';
import SyncSection from '@/components/account/sync-section';
import HelpRows from '@/components/help/help-rows';
import Card from '@/components/ui/card';
import Columns from '@/components/ui/columns';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';

import CollectionSection from './collection-section';
import LookSection from './look-section';
import RemindersSection from './reminders-section';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" back="/more" wide testID="screen-settings">
      <Columns
        first={
          <>
            <SyncSection />
            <AccountSection />
            <CollectionSection />
          </>
        }
        second={
          <>
            <LookSection />
            <RemindersSection />
            <Card ruled>
              <HelpRows />
              <Row
                icon="information-outline"
                title="About Sprueborn"
                facts="Version, credits and licences"
                chevron
                onPress={() => router.push('/about')}
                testID="link-about"
              />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
