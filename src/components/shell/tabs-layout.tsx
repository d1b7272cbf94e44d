import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { NAVIGATOR_HIDES_SCREENS } from '@/platform/covered-views';

import RouteScope from './route-scope';
import TabBar from './tab-bar';

export default function TabsLayout(): ReactNode {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps a phone's screens clear of the home bar.
  const screenInsets = wide ? insets : { ...insets, bottom: 0 };
  return (
    <Tabs
      backBehavior="history"
      detachInactiveScreens={NAVIGATOR_HIDES_SCREENS}
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => !wide && <TabBar state={state} navigation={navigation} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>
          <RouteScope>{children}</RouteScope>
        </SafeAreaInsetsContext>
      )}
    />
  );
}
