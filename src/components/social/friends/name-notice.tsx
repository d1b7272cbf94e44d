import { type ReactNode, useState } from 'react';

import DisplayNameDialog from '@/components/account/display-name-dialog';
import Notice from '@/components/ui/notice';
import { useUser } from '@/hooks/use-session';
import { isPlaceholderName } from '@/lib/social/display-name';

/** Shows until the user has chosen a name, since nobody should have to accept a request from a stranger. */
export default function NameNotice(): ReactNode {
  const user = useUser();
  const [naming, setNaming] = useState(false);
  if (!user || !isPlaceholderName(user.displayName)) return null;

  return (
    <>
      <Notice
        message={`Friends see you as ${user.displayName}. Choose a name that they will know.`}
        action={{ label: 'Choose a name', onPress: () => setNaming(true), testID: 'button-choose-name' }}
      />
      {naming && <DisplayNameDialog user={user} onClose={() => setNaming(false)} />}
    </>
  );
}
