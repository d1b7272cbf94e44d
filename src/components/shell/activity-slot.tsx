import type { ReactNode } from 'react';

import TimerBar from '@/components/workbench/sessions/timer-bar';

import UpdateOffer from './update-offer';

/** What is running or waiting, shown above the tab bar or at the foot of the rail. */
export default function ActivitySlot(): ReactNode {
  return (
    <>
      <UpdateOffer />
      <TimerBar />
    </>
  );
}
