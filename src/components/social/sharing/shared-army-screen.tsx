import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { readCode } from '@contract/api/codes';

import SignInPanel from '@/components/account/sign-in-panel';
import Button from '@/components/ui/button';
import Screen from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import { useSession, useSessionState, useUser } from '@/hooks/use-session';
import { hasCode } from '@/services/api/api-error';
import { fetchSharedArmy } from '@/services/api/sharing-calls';
import { reportFailure } from '@/services/feedback';

import OpenInApp from '../open-in-app';
import Unfetched, { shownOf } from '../unfetched';
import TheirArmy from './their-army';
import TheirArmyBar from './their-army-bar';

/** Where a share code leads. It needs no account, and no visit to Welcome. */
export default function SharedArmyScreen(): ReactNode {
  const code = readCode(useLocalSearchParams<{ code: string }>().code);
  const session = useSession();
  const hasEntered = useSessionState((state) => state.hasEntered);
  const user = useUser();
  // Apart from what is polled, since each try at a revoked code counts as a wrong one.
  const query = useApiQuery(['shared army', code], (api) => fetchSharedArmy(api, code));
  const shared = shownOf(query);
  const openInApp = <OpenInApp path={`shared/${code}`} />;

  if (!shared) {
    return (
      <Screen title="Shared army" back="/armies" testID="screen-shared-army">
        {!user && hasCode(query.error, 'not-found') ? (
          <SignInPanel
            to="see this army"
            reason="This army is not public, or its code has been revoked. A friend’s army opens once you sign in."
          />
        ) : (
          <Unfetched query={query} />
        )}
        {openInApp}
      </Screen>
    );
  }

  const invitation = (
    <>
      <Button
        label="Track it in Sprueborn"
        icon="arrow-right"
        onPress={() => session.continueAsGuest().catch(reportFailure)}
        testID="button-enter"
      />
      {openInApp}
    </>
  );
  return (
    <Screen
      title={shared.army.name}
      titleLines={1}
      subtitle={`Shared by ${shared.ownerName}`}
      back="/armies"
      scroll={false}
      footer={hasEntered ? <TheirArmyBar {...shared} /> : invitation}
      testID="screen-shared-army"
    >
      <TheirArmy {...shared} />
    </Screen>
  );
}
