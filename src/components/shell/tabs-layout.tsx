import type { ComponentProps, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import VisibleScope from '@/components/ui/visible-scope';
import { useLayout } from '@/hooks/use-layout';
import { type RouteFrame, ScreenTabs } from '@/platform/navigators';

import TabBar from './tab-bar';

function TabRoute({ focused, children }: ComponentProps<RouteFrame>): ReactNode {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps a phone's screens clear of the home bar.
  const screenInsets = wide ? insets : { ...insets, bottom: 0 };
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <VisibleScope visible={focused}>{children}</VisibleScope>
    </SafeAreaInsetsContext>
  );
}

export default function TabsLayout(): ReactNode {
  return <ScreenTabs Frame={TabRoute} Bar={TabBar} />;
}
