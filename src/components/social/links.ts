import { createURL } from 'expo-linking';
import type { Href } from 'expo-router';

import { useSession } from '@/hooks/use-session';
import { pageOrigin } from '@/platform/page';

export const SOCIAL_TABS = [
  { value: 'friends', label: 'Friends' },
  { value: 'feed', label: 'Feed' },
  { value: 'loans', label: 'Loans' },
  { value: 'showcase', label: 'Showcase' },
  { value: 'leaders', label: 'Leaders' },
] as const;
export type SocialTab = (typeof SOCIAL_TABS)[number]['value'];

export function socialLink(tab: SocialTab): Href {
  return `/social?tab=${tab}`;
}

export function friendLink(id: string): Href {
  return { pathname: '/friend/[id]', params: { id } };
}

export function friendFactionLink(id: string, factionId: string): Href {
  return { pathname: '/friend/[id]/faction/[factionId]', params: { id, factionId } };
}

export function friendArmyLink(id: string, armyId: string): Href {
  return { pathname: '/friend/[id]/army/[armyId]', params: { id, armyId } };
}

/** A link that opens for someone without the app. A phone's own scheme would not, so it names the API's web app. */
export function useWebLink(path: string): string {
  const { apiUrl } = useSession();
  return pageOrigin() ? createURL(path) : new URL(path, apiUrl).href;
}
