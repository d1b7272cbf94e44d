import { createContext, type ReactNode, use, useLayoutEffect } from 'react';

import type { IconName } from '@/components/ui/icon';

export interface Controls {
  /** The floating button. */
  main?: { label: string; icon?: IconName; onPress: () => void; testID: string };
  /** Icon buttons in the title bar. */
  actions?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

export const ShowControlsContext = createContext<((controls: Controls) => void) | null>(null);
export const IsOpenTabContext = createContext(false);

/** Puts a tab's controls in its `TabbedScreen`'s frame for as long as that tab is the open one. */
export default function TabControls({ main, actions, header, footer }: Controls): ReactNode {
  const show = use(ShowControlsContext);
  const isOpen = use(IsOpenTabContext);
  useLayoutEffect(() => {
    if (!isOpen || !show) return;
    show({ main, actions, header, footer });
    return () => show({});
  }, [isOpen, show, main, actions, header, footer]);
  return null;
}
