import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { User } from '@contract/api/account.schema';

import DisplayNameDialog from '@/components/account/display-name-dialog';
import ActionMenu, { type MenuAction } from '@/components/ui/action-menu';
import Card from '@/components/ui/card';
import Monogram from '@/components/ui/monogram';
import Row from '@/components/ui/row';
import { useSession } from '@/hooks/use-session';
import { useSocialAction } from '@/hooks/use-social-action';
import { renewFriendCode } from '@/services/api/friend-calls';
import type { Question } from '@/services/feedback';

import CodePlate from '../code-plate';
import { friendLink } from '../links';
import NameNotice from './name-notice';

const RENEW: Question = {
  title: 'Renew your code?',
  message: 'The old code and its links stop working. Your friends stay.',
  confirmLabel: 'Renew',
};

export default function MyCodeCard({ user }: { user: User }): ReactNode {
  const session = useSession();
  const { act } = useSocialAction();
  const [naming, setNaming] = useState(false);
  const { id, displayName, friendCode } = user;

  function renew(): void {
    void act(async (api) => session.replaceUser(await renewFriendCode(api)), {
      question: RENEW,
      done: 'You have a new code',
    });
  }

  const actions: MenuAction[] = [
    { label: 'Change your name', icon: 'pencil-outline', onPress: () => setNaming(true) },
    { label: 'See what friends see', icon: 'eye-outline', onPress: () => router.push(friendLink(id)) },
    { label: 'Renew your code', icon: 'restore', onPress: renew, testID: 'button-renew-code' },
  ];

  return (
    <Card ruled testID="card-my-code">
      <Row
        title={displayName}
        facts="Your friend code"
        leading={<Monogram name={displayName} />}
        trailing={<ActionMenu title="Your profile" actions={actions} testID="menu-my-code" />}
      >
        <CodePlate
          code={friendCode}
          path={`invite/${friendCode}`}
          invitation="Add me as a friend on Sprueborn."
          testID="text-friend-code"
        />
        <NameNotice />
      </Row>
      {naming && <DisplayNameDialog user={user} onClose={() => setNaming(false)} />}
    </Card>
  );
}
