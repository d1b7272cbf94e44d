import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import VisibleScope from '@/components/ui/visible-scope';

/** Rests a route while another tab or screen is in front of it. */
export default function RouteScope({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return <VisibleScope visible={focused}>{children}</VisibleScope>;
}
