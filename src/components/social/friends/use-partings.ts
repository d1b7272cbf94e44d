import type { Person } from '@contract/api/shown.schema';

import type { MenuAction } from '@/components/ui/action-menu';
import { useSocialAction } from '@/hooks/use-social-action';
import { blockPerson, removeFriend } from '@/services/api/friend-calls';

/** The menu actions that remove and block someone. Each asks first, since only a new request undoes it. */
export function usePartings(
  { id, displayName }: Person,
  onParted?: () => void,
): Record<'remove' | 'block', MenuAction> {
  const { act } = useSocialAction();

  async function part(call: typeof removeFriend, verb: string, done: string, message: string): Promise<void> {
    const question = { title: `${verb} ${displayName}?`, message, confirmLabel: verb, destructive: true };
    await act((api) => call(api, id).then(onParted), { question, done: `${displayName} ${done}` });
  }

  return {
    remove: {
      label: 'Remove friend',
      icon: 'minus',
      destructive: true,
      onPress: () =>
        part(
          removeFriend,
          'Remove',
          'removed',
          'You stop seeing each other’s collections. An army that is out on loan stays listed.',
        ),
      testID: 'button-remove-friend',
    },
    block: {
      label: `Block ${displayName}`,
      icon: 'cancel',
      destructive: true,
      onPress: () =>
        part(
          blockPerson,
          'Block',
          'blocked',
          'You stop seeing each other’s collections and posts, and they cannot ask to be friends. They are not told.',
        ),
      testID: 'button-block',
    },
  };
}
