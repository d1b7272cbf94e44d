import type { ReactNode } from 'react';

import { useApiQuery } from '@/hooks/use-api';
import { useServices } from '@/hooks/use-services';
import { useSession, useUser } from '@/hooks/use-session';
import { deliverEntitlement } from '@/services/purchases';

/** Sees that a paid plan arrives: at start, and whenever the app or the network comes back. It draws nothing. */
export default function PurchaseDelivery(): ReactNode {
  const { billing } = useServices();
  const session = useSession();
  const user = useUser();
  useApiQuery(['entitlement'], async (api) => {
    const upgraded = billing && user && (await deliverEntitlement(api, billing(user.id), user));
    if (upgraded) await session.replaceUser(upgraded);
    return upgraded;
  });
  return null;
}
