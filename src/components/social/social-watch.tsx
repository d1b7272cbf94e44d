import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { useApiCache } from '@/hooks/use-api';
import { useIsLive, useLiveEvent } from '@/hooks/use-live';
import { useUser } from '@/hooks/use-session';
import { pollSocial, refreshSocial, useCircle, useFeed, useLoans } from '@/hooks/use-social';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { circleNews, feedNews, loanNews } from '@/lib/social/news';
import { formatCount } from '@/lib/text/counted';
import { feedback, notify } from '@/services/feedback';

import { socialLink, type SocialTab } from './links';

const POLL_MS = 10_000;

/** Follows the socket, polls while it is down, and catches up when it returns. */
function useStayFresh(): void {
  const cache = useApiCache();
  const isLive = useIsLive();

  useLiveEvent('feed:new', () => refreshSocial(cache, 'painting'));
  useLiveEvent('borrow:new', () => refreshSocial(cache, 'loans'));
  useLiveEvent('borrow:update', () => refreshSocial(cache, 'loans'));
  useLiveEvent('social:changed', () => refreshSocial(cache));

  useEffect(() => {
    if (isLive) return void refreshSocial(cache);
    const timer = setInterval(() => pollSocial(cache), POLL_MS);
    return () => clearInterval(timer);
  }, [cache, isLive]);
}

/** Says what is new each time `answer` changes. The first answer is not news. */
function useAnnouncements<D>(
  tab: SocialTab,
  answer: D | undefined,
  newsOf: (before: D, after: D) => string[],
): void {
  const last = useRef(answer);
  const announce = useEffectEvent((before: D, after: D) => {
    const [first, ...rest] = newsOf(before, after);
    // News never takes away the user's own Undo, or a failure that they have yet to read.
    const { notice } = feedback.getState();
    if (!first || notice?.undo || notice?.failure) return;
    notify(rest.length > 0 ? `${first}, and ${formatCount(rest.length)} more` : first, {
      action: { label: 'View', onPress: () => router.navigate(socialLink(tab)) },
    });
  });

  useEffect(() => {
    if (last.current && answer) announce(last.current, answer);
    last.current = answer;
  }, [answer]);
}

function Watch({ userId }: { userId: string }): ReactNode {
  const today = useToday();
  const events = useFeed(monthOf(today)).data?.pages[0].events;
  useStayFresh();
  useAnnouncements('feed', events, (before, after) => feedNews(before, after, userId, today));
  useAnnouncements('friends', useCircle().data, circleNews);
  useAnnouncements('loans', useLoans().data, loanNews);
  return null;
}

/** Brings friends' news to whichever screen is open. It draws nothing. */
export default function SocialWatch(): ReactNode {
  const user = useUser();
  return user && <Watch userId={user.id} />;
}
