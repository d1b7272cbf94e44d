import { type ComponentProps, type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SyncIndicator from '@/components/account/sync-indicator';
import WelcomeScreen from '@/components/account/welcome-screen';
import { HeaderStatusContext } from '@/components/ui/screen';
import VisibleScope from '@/components/ui/visible-scope';
import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { WorkspaceContext } from '@/hooks/use-workspace';
import { Box } from '@/platform/elements/box';
import { type RouteFrame, ScreenStack } from '@/platform/navigators';
import { SIZE } from '@/theme/tokens';

import { lazyPart, usePreloadedScreens } from './lazy-screens';
import RouteCrash from './route-crash';
import SideRail from './side-rail';
import Upkeep from './upkeep';

const Background = lazyPart((screens) => screens.Background);

/** Until a workspace is open, Welcome stands in for every route outside `(open)`, so a link continues after it. */
function Admission({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const { wide } = useLayout();
  if (!use(WorkspaceContext)) return route.startsWith('(open)') ? children : <WelcomeScreen />;
  return <HeaderStatusContext value={wide ? null : SyncIndicator}>{children}</HeaderStatusContext>;
}

function StackedRoute({ route, focused, children }: ComponentProps<RouteFrame>): ReactNode {
  return (
    <VisibleScope visible={focused}>
      <Admission route={route}>{children}</Admission>
    </VisibleScope>
  );
}

export default function AppFrame(): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { wide } = useLayout();
  const store = use(WorkspaceContext)?.store;
  // A wide layout that a dialog holds in a narrow window is cropped rather than crushed.
  const minWidth = wide ? SIZE.wideFrom - SIZE.rail - left - right : 0;
  usePreloadedScreens();

  return (
    <Box style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {store && wide && <SideRail />}
      <Box role="main" style={[styles.main, { minWidth }]}>
        <ScreenStack Frame={StackedRoute} Crash={RouteCrash} />
      </Box>
      <Upkeep store={store} />
      {store && <Background key={store.space} />}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: { flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: colours.page },
  main: { flex: 1 },
}));
