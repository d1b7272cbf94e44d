import { type ReactNode, useEffect } from 'react';

import AccountLink from '@/components/account/account-link';
import PhotoKeeper from '@/components/photos/photo-keeper';
import DowngradeWatch from '@/components/plans/downgrade-watch';
import PurchaseDelivery from '@/components/plans/purchase-delivery';
import FirstCurrency from '@/components/settings/first-currency';
import ReminderKeeper from '@/components/settings/reminder-keeper';
import SocialWatch from '@/components/social/social-watch';
import StayAwake from '@/components/workbench/sessions/stay-awake';
import { useSession } from '@/hooks/use-session';
import { prepareChecks } from '@/repositories/commit';
import { purgeGuest } from '@/services/launch';

function GuestPurge(): ReactNode {
  const session = useSession();
  useEffect(() => purgeGuest(session), [session]);
  return null;
}

/** App-wide parts that draw nothing. It is mounted for each open workspace, once the first screen has settled. */
export default function Background(): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => prepareChecks());
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <GuestPurge />
      <AccountLink />
      <PhotoKeeper />
      <PurchaseDelivery />
      <DowngradeWatch />
      <SocialWatch />
      <StayAwake />
      <FirstCurrency />
      <ReminderKeeper />
    </>
  );
}
