import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import AccountGate from '@/components/account/account-gate';
import Button from '@/components/ui/button';
import Fab from '@/components/ui/fab';
import Loading from '@/components/ui/loading';
import PageTabs from '@/components/ui/page-tabs';
import Screen from '@/components/ui/screen';
import SplitView from '@/components/ui/split-view';
import { useLayout } from '@/hooks/use-layout';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useCircle, useIsConnected } from '@/hooks/use-social';
import { formatCount } from '@/lib/text/counted';

import FeedTab from './feed/feed-tab';
import LeadersTab from './feed/leaders-tab';
import FriendPane from './friend/friend-pane';
import AddFriendDialog from './friends/add-friend-dialog';
import FriendsTab from './friends/friends-tab';
import { friendLink, SOCIAL_TABS, type SocialTab } from './links';
import LoansTab from './loans/loans-tab';
import ShowcaseTab from './showcase/showcase-tab';
import { useWaiting } from './use-waiting';

function Connected(): ReactNode {
  const { wide } = useLayout();
  const waiting = useWaiting();
  const friends = useCircle().data?.friends ?? [];
  const [open, setOpen] = useOpenTab(SOCIAL_TABS);
  const [adding, setAdding] = useState(false);
  // A friend covers the tabs until the address names another one, as news does when it is opened.
  const [chosen, setChosen] = useState<{ id: string; over: SocialTab }>();
  if (chosen && chosen.over !== open) setChosen(undefined);
  const friend = friends.find(({ id }) => id === chosen?.id);
  const besideId = wide ? friend?.id : undefined;

  const pages: Record<SocialTab, ReactNode> = {
    friends: (
      <FriendsTab
        selectedId={besideId}
        onOpen={(id) => (wide ? setChosen({ id, over: open }) : router.push(friendLink(id)))}
      />
    ),
    feed: <FeedTab />,
    loans: <LoansTab />,
    showcase: <ShowcaseTab />,
    leaders: <LeadersTab />,
  };
  // A wide layout keeps the friends in view, beside the other tabs.
  const tabs = SOCIAL_TABS.slice(wide ? 1 : 0).map(({ value, label }) => ({
    value,
    label: waiting[value] ? `${label} (${formatCount(waiting[value])})` : label,
  }));
  const tabbed = (
    <PageTabs
      label="Social"
      tabs={tabs}
      value={wide && open === 'friends' ? 'feed' : open}
      onChange={setOpen}
      renderPage={(tab) => pages[tab]}
    />
  );

  const add = { label: 'Add a friend', onPress: (): void => setAdding(true), testID: 'button-add-friend' };
  const list = (
    <Screen
      title="Social"
      back="/more"
      scroll={false}
      actions={wide && <Button kind="text" icon="plus" {...add} />}
      fab={!wide && open === 'friends' && <Fab showLabel {...add} />}
      testID="screen-social"
    >
      {wide ? pages.friends : tabbed}
      {adding && <AddFriendDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
  const detail = besideId ? (
    <FriendPane key={besideId} id={besideId} onClose={() => setChosen(undefined)} />
  ) : (
    <Screen title="Among friends" scroll={false}>
      {tabbed}
    </Screen>
  );
  return <SplitView list={list} detail={detail} link={friend && friendLink(friend.id)} hint="" />;
}

export default function SocialScreen(): ReactNode {
  if (useIsConnected()) return <Connected />;
  return (
    <Screen title="Social" back="/more" testID="screen-social">
      <AccountGate
        to="join your friends"
        reason="With an account you can add friends, follow their painting, and share and borrow armies."
      >
        <Loading />
      </AccountGate>
    </Screen>
  );
}
