import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCode, FRIEND_CODE_LENGTH, readCode } from '@contract/api/codes';

import AccountGate from '@/components/account/account-gate';
import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import Notice from '@/components/ui/notice';
import Screen from '@/components/ui/screen';
import { useApiCache } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { hasCode } from '@/services/api/api-error';
import { describeFailure, reportFailure } from '@/services/feedback';

import BrokenLink from '../broken-link';
import { socialLink } from '../links';
import OpenInApp from '../open-in-app';
import NameNotice from './name-notice';
import { useAskFriend } from './use-ask-friend';

function Invitation({ code }: { code: string }): ReactNode {
  const asking = useMutation(
    {
      mutationFn: useAskFriend(),
      onSuccess: () => router.dismissTo(socialLink('friends')),
      onError: (error) => hasCode(error, 'limit') && reportFailure(error),
    },
    useApiCache(),
  );

  if (useUser()?.friendCode === code) {
    return (
      <EmptyPanel
        icon="social"
        title="This is your own link"
        message="Anyone you send it to can ask to be your friend. Their request shows in Social."
      >
        <Button label="See your friends" onPress={() => router.dismissTo(socialLink('friends'))} />
      </EmptyPanel>
    );
  }

  return (
    <>
      <EmptyPanel
        icon="social"
        title="Add this friend?"
        message={`Once the holder of ${formatCode(code)} accepts, you see each other’s units, armies and painting. Prices and storage places stay private.`}
      >
        <Button
          icon="plus"
          label="Send request"
          busy={asking.isPending}
          onPress={() => asking.mutate(code)}
          testID="button-send-request"
        />
      </EmptyPanel>
      {asking.error && <Notice tone="danger" message={describeFailure(asking.error)} />}
      <NameNotice />
    </>
  );
}

/** Where a friend code's link leads. A link alone sends no request, since that would show a collection to its maker. */
export default function InviteScreen(): ReactNode {
  const code = readCode(useLocalSearchParams<{ code: string }>().code);
  return (
    <Screen title="Friend invitation" back={socialLink('friends')} testID="screen-invite">
      {code.length === FRIEND_CODE_LENGTH ? (
        <>
          <AccountGate to="add this friend" reason={`A friend has sent you their code, ${formatCode(code)}.`}>
            <Invitation key={code} code={code} />
          </AccountGate>
          <OpenInApp path={`invite/${code}`} />
        </>
      ) : (
        <BrokenLink />
      )}
    </Screen>
  );
}
