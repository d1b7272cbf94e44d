import type { ReactNode } from 'react';

import { friendRequestSchema } from '@contract/api/friends.schema';

import CodeDialog from '../code-dialog';
import { useAskFriend } from './use-ask-friend';

export default function AddFriendDialog({ onClose }: { onClose: () => void }): ReactNode {
  const ask = useAskFriend();
  return (
    <CodeDialog
      title="Add a friend"
      label="Their friend code"
      submitLabel="Send request"
      schema={friendRequestSchema}
      onCode={ask}
      onClose={onClose}
      testID="dialog-add-friend"
    />
  );
}
