import type { ComponentProps, ReactNode } from 'react';

import AccountGate from '@/components/account/account-gate';
import Screen from '@/components/ui/screen';
import { useIsConnected } from '@/hooks/use-social';

import OpenInApp from './open-in-app';
import Unfetched, { type Fetching, shownOf } from './unfetched';

/** A screen that needs an account, a connection and an answer. What it then draws scrolls itself. */
export default function FetchedScreen<D>({
  query,
  linkPath,
  children,
  ...screen
}: Omit<ComponentProps<typeof Screen>, 'children' | 'scroll'> & {
  query: Fetching<D>;
  /** Given for a screen that people send each other links to. */
  linkPath?: string;
  children: (data: D) => ReactNode;
}): ReactNode {
  const isConnected = useIsConnected();
  const data = isConnected ? shownOf(query) : undefined;
  return (
    <Screen {...screen} scroll={!data} footer={data && screen.footer}>
      {data ? (
        children(data)
      ) : (
        <AccountGate to="see this" reason="What friends share needs an account.">
          <Unfetched query={query} />
        </AccountGate>
      )}
      {linkPath ? <OpenInApp path={linkPath} /> : null}
    </Screen>
  );
}
