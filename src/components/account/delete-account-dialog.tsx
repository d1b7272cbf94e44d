import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { User } from '@contract/api/account.schema';

import Dialog from '@/components/ui/dialog';
import Notice from '@/components/ui/notice';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Text from '@/components/ui/text';
import { useApiCache } from '@/hooks/use-api';
import { useSession } from '@/hooks/use-session';
import { deleteAccountEverywhere } from '@/services/session/account-actions';

export default function DeleteAccountDialog({
  user,
  token,
  onClose,
}: {
  user: User;
  token: string;
  onClose: () => void;
}): ReactNode {
  const session = useSession();
  const [isSure, setIsSure] = useState(false);
  const { mutate, isPending, error } = useMutation(
    { mutationFn: () => deleteAccountEverywhere(session, token) },
    useApiCache(),
  );

  function backUp(): void {
    onClose();
    router.navigate('/transfer');
  }

  return (
    <Dialog
      title="Delete your account?"
      onClose={onClose}
      action={{
        label: 'Delete account',
        destructive: true,
        disabled: !isSure,
        busy: isPending,
        onPress: mutate,
      }}
      testID="dialog-delete-account"
    >
      <Text>
        Every record and photo is removed from the server, from this device and from your other devices when
        they next connect. Your friendships and loans end.
      </Text>
      <Notice
        message="A backup lets you bring your collection back later."
        action={{ label: 'Back up first', onPress: backUp }}
      />
      {user.tierExpiresAt !== null && (
        <Notice
          tone="warning"
          message="This does not cancel your subscription. Cancel it in the store where you bought it."
        />
      )}
      <RowGroup bleed>
        <Row
          title="I understand that this cannot be undone"
          checked={isSure}
          onPress={() => setIsSure(!isSure)}
          testID="check-delete-account"
        />
      </RowGroup>
      {error && <Notice tone="danger" message={error.message} />}
    </Dialog>
  );
}
