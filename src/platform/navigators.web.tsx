// The router's own navigators hide a screen with `display: none`, under which a virtual list measures every row
// as empty and mounts them all. They also redraw a header's machinery for each screen at each navigation.
import { Navigator, TabRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './elements/box';
import type { RouteFrame, StackProps, TabsProps } from './navigators';

const TAB_OPTIONS = { backBehavior: 'history' } as const;

/** The screens that have been opened, one over another. */
function Screens({ Frame }: { Frame: RouteFrame }): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  const routes = state.routes.filter(({ key }) => key === current || opened.includes(key));
  if (!opened.includes(current)) setOpened(routes.map(({ key }) => key));

  return (
    <NavigationContent>
      <Box style={styles.screens}>
        {routes.map(({ key, name }) => (
          <Box key={key} style={[StyleSheet.absoluteFill, key === current && styles.front]}>
            <Frame route={name} focused={key === current}>
              {descriptors[key].render()}
            </Frame>
          </Box>
        ))}
      </Box>
    </NavigationContent>
  );
}

function CurrentBar({ Bar }: Pick<TabsProps, 'Bar'>): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return <Bar current={state.routes[state.index].name} onOpen={(route) => navigation.navigate(route)} />;
}

export function ScreenStack({ Frame, Crash }: StackProps): ReactNode {
  return (
    <Navigator unstable_screenErrorBoundary={Crash}>
      <Screens Frame={Frame} />
    </Navigator>
  );
}

export function ScreenTabs({ Frame, Bar }: TabsProps): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={TAB_OPTIONS}>
      <Screens Frame={Frame} />
      <CurrentBar Bar={Bar} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  screens: { position: 'relative', zIndex: 0, flex: 1 },
  front: { zIndex: 1 },
});
