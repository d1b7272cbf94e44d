import type { ReactNode } from 'react';

import SignInPanel from '@/components/account/sign-in-panel';
import PrivacyButton from '@/components/help/privacy-button';
import Columns from '@/components/ui/columns';
import Notice from '@/components/ui/notice';
import OfflinePanel from '@/components/ui/offline-panel';
import Screen from '@/components/ui/screen';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServices } from '@/hooks/use-services';
import { useUser } from '@/hooks/use-session';

import CurrentPlan from './current-plan';
import PlanComparison from './plan-comparison';
import Shop from './shop';

function WayToBuy(): ReactNode {
  const { billing } = useServices();
  const user = useUser();
  if (useIsOffline())
    return <OfflinePanel message="Your plan still works. Reconnect to buy or restore one." />;
  if (!billing) {
    return (
      <Notice
        title="This build cannot buy plans"
        message="It is not connected to an app store. A plan bought on another device works here when you sign in to the same account."
        testID="notice-cannot-buy"
      />
    );
  }
  return (
    <>
      <Shop key={user?.id} user={user} billing={billing(user?.id ?? null)} />
      {!user && (
        <SignInPanel
          to="get a plan"
          reason="A plan belongs to your account, so it works on all your devices."
        />
      )}
    </>
  );
}

export default function PlansScreen(): ReactNode {
  return (
    <Screen title="Plans" back="/more" wide testID="screen-plans">
      <Columns
        first={
          <>
            <CurrentPlan />
            <WayToBuy />
          </>
        }
        second={<PlanComparison />}
      />
      <PrivacyButton />
    </Screen>
  );
}
