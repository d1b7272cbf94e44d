import { useSocialAction } from '@/hooks/use-social-action';
import { askFriend } from '@/services/api/friend-calls';
import { notify } from '@/services/feedback';

/** Sends a request to a code's holder. It rejects with the server's reason. */
export function useAskFriend(): (code: string) => Promise<void> {
  const { attempt } = useSocialAction();
  return async (code) => {
    const { displayName, status } = await attempt((api) => askFriend(api, code));
    notify(status === 'active' ? `You and ${displayName} are now friends` : `Request sent to ${displayName}`);
  };
}
