import type { ReactNode } from 'react';

import TimerBar from '@/components/workbench/sessions/timer-bar';

/** What is running now, shown above the tab bar or at the foot of the rail. */
export default function ActivitySlot(): ReactNode {
  return <TimerBar />;
}
