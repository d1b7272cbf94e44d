import { type ReactNode, useState } from 'react';

import SignInButtons from '@/components/account/sign-in-buttons';
import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog';
import Text from '@/components/ui/text';

/** What a guest has in place of a plan's buy button. */
export default function SignInFirst({ plan }: { plan: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="outlined" label={`Get ${plan}`} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Sign in first" onClose={() => setOpen(false)} testID="dialog-sign-in">
          <Text tone="muted">
            A plan belongs to your account. Signing in is free, and your collection comes with you.
          </Text>
          <SignInButtons />
        </Dialog>
      )}
    </>
  );
}
