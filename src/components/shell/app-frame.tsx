import { Stack } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SyncIndicator from '@/components/account/sync-indicator';
import WelcomeScreen from '@/components/account/welcome-screen';
import { HeaderStatusContext } from '@/components/ui/screen';
import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { WorkspaceContext } from '@/hooks/use-workspace';
import { NAVIGATOR_HIDES_SCREENS } from '@/platform/covered-views';

import { lazyPart, usePreloadedScreens } from './lazy-screens';
import RouteCrash from './route-crash';
import RouteScope from './route-scope';
import SideRail from './side-rail';
import Upkeep from './upkeep';

const Background = lazyPart((screens) => screens.Background);

/** Until a workspace is open, Welcome stands in for every route outside `(open)`, so a link continues after it. */
function Admission({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const { wide } = useLayout();
  if (!use(WorkspaceContext)) return route.startsWith('(open)') ? children : <WelcomeScreen />;
  return <HeaderStatusContext value={wide ? null : SyncIndicator}>{children}</HeaderStatusContext>;
}

export default function AppFrame(): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { wide } = useLayout();
  const space = use(WorkspaceContext)?.store.space;
  usePreloadedScreens();

  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {space !== undefined && wide && <SideRail />}
      <View role="main" style={styles.main}>
        <Stack
          unstable_screenErrorBoundary={RouteCrash}
          screenOptions={{
            headerShown: false,
            presentation: NAVIGATOR_HIDES_SCREENS ? 'card' : 'transparentModal',
          }}
          screenLayout={({ route, children }) => (
            <RouteScope>
              <Admission route={route.name}>{children}</Admission>
            </RouteScope>
          )}
        />
      </View>
      <Upkeep hasWorkspace={space !== undefined} />
      {space !== undefined && <Background key={space} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  main: { flex: 1 },
}));
