import type { ReactNode } from 'react';

import { type AccountPatch, accountPatchSchema, type User } from '@contract/api/account.schema';

import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Text from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useSession } from '@/hooks/use-session';
import { patchUser } from '@/services/api/account-calls';

export default function DisplayNameDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const api = useApi();
  const session = useSession();
  const form = useZodForm(accountPatchSchema, { displayName: user.displayName });

  async function rename(patch: AccountPatch): Promise<boolean> {
    await session.replaceUser(await patchUser(api, patch));
    return true;
  }

  return (
    <FormDialog
      title="Your name"
      form={form}
      onSubmit={rename}
      onClose={onClose}
      testID="dialog-display-name"
    >
      <Text tone="muted">
        Friends see this name, and so does anyone you share an army or a showcase with.
      </Text>
      <FormText
        control={form.control}
        name="displayName"
        label="Display name"
        autoFocus
        testID="input-display-name"
      />
    </FormDialog>
  );
}
