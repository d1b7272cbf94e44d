import {
  type ComponentType,
  createElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
} from 'react';
import { createStore, useStore } from 'zustand';

import { gesturesPart } from '@/components/gestures/gestures-part';
import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import Screen from '@/components/ui/screen';
import { afterPaint } from '@/platform/after-paint';

type Screens = typeof import('../screens');
type ScreenName = { [N in keyof Screens]: Screens[N] extends ComponentType ? N : never }[keyof Screens];

const lazy = createStore<{ screens?: Screens; failed?: boolean }>(() => ({}));

/** Gives first-screen code a function that lives in the lazy module. */
export async function loadScreens(): Promise<Screens> {
  const screens = lazy.getState().screens ?? (await import('../screens'));
  lazy.setState({ screens });
  return screens;
}

export function startLoading(): void {
  if (lazy.getState().screens) return;
  lazy.setState({ failed: false });
  loadScreens().catch(() => lazy.setState({ failed: true }));
  // A screen that needs them asks again.
  gesturesPart.load().catch(() => undefined);
}

/** Fetches the other screens once the first has been painted. */
export function usePreloadedScreens(): void {
  useLayoutEffect(() => afterPaint(startLoading), []);
}

function Pending(): ReactNode {
  const failed = useStore(lazy, (state) => state.failed);
  useEffect(() => startLoading(), []);
  if (!failed) return <Loading />;
  return (
    <Screen title="Not loaded" back="/">
      <ErrorPanel
        title="This screen could not load"
        message="Check your connection and try again."
        onRetry={startLoading}
      />
    </Screen>
  );
}

/**
 * Lets first-screen code draw a component of the lazy module. `fallback` shows until the preload arrives.
 * Unlike `React.lazy`, it never suspends, which would hold the screen back for 300 ms.
 */
export function lazyPart<P extends object>(
  pick: (screens: Screens) => ComponentType<P>,
  fallback: ReactNode = null,
): ComponentType<P> {
  return function LazyPart(props: P): ReactNode {
    const loaded = useStore(lazy, (state) => state.screens);
    const unhurried = useDeferredValue(loaded);
    // Nobody is seen to wait for a part with no fallback, so a screen that was already asked for goes first.
    const screens = fallback === null ? unhurried : loaded;
    return screens ? createElement(pick(screens), props) : fallback;
  };
}

/** A route's whole body: `export default lazyScreen('InventoryScreen')`. */
export function lazyScreen(name: ScreenName): ComponentType {
  const Body = lazyPart<object>((screens) => screens[name], <Pending />);
  // The router redraws its routes at each navigation, and React skips an element that it has seen before.
  const body = <Body />;
  return function LazyScreen(): ReactNode {
    return body;
  };
}
