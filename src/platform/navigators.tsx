import { type ErrorBoundaryProps, Stack, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentType, ReactNode } from 'react';

/** Goes round each of a navigator's screens. */
export type RouteFrame = ComponentType<{ route: string; focused: boolean; children: ReactNode }>;

export interface StackProps {
  Frame: RouteFrame;
  Crash: ComponentType<ErrorBoundaryProps>;
}

export interface TabsProps {
  Frame: RouteFrame;
  Bar: ComponentType<{ current: string; onOpen: (route: string) => void }>;
}

const NO_HEADER = { headerShown: false };

function Framed({
  Frame,
  route,
  children,
}: {
  Frame: RouteFrame;
  route: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Frame route={route} focused={useIsFocused()}>
      {children}
    </Frame>
  );
}

export function ScreenStack({ Frame, Crash }: StackProps): ReactNode {
  return (
    <Stack
      unstable_screenErrorBoundary={Crash}
      screenOptions={NO_HEADER}
      screenLayout={({ route, children }) => <Framed {...{ Frame, children }} route={route.name} />}
    />
  );
}

export function ScreenTabs({ Frame, Bar }: TabsProps): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={NO_HEADER}
      screenLayout={({ route, children }) => <Framed {...{ Frame, children }} route={route.name} />}
      tabBar={({ state, navigation }) => (
        <Bar current={state.routes[state.index].name} onOpen={(route) => navigation.navigate(route)} />
      )}
    />
  );
}
