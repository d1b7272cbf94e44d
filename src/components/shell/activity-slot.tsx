import type { ReactNode } from 'react';

/** What is running now, shown above the tab bar or at the foot of the rail. */
export default function ActivitySlot(): ReactNode {
  return null;
}
