import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import Screen from '@/components/ui/screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" back="/" testID="screen-not-found">
      <EmptyPanel
        icon="magnify"
        title="Nothing on this sprue"
        message="This link leads nowhere. It may be mistyped or out of date."
      >
        <Button label="Go to Collection" onPress={() => router.dismissTo('/')} />
      </EmptyPanel>
    </Screen>
  );
}
