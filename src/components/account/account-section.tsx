import { type ReactNode, useState } from 'react';

import type { User } from '@contract/api/account.schema';
import { PROVIDER_NAMES } from '@contract/api/vendors';
import { TIER_NAMES } from '@contract/tiers';

import Icon from '@/components/ui/icon';
import Monogram from '@/components/ui/monogram';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useSession, useSessionState } from '@/hooks/use-session';
import { counted } from '@/lib/text/counted';
import { confirm, reportFailure } from '@/services/feedback';
import { syncBeforeLeaving } from '@/services/session/account-actions';
import type { Session } from '@/services/session/session';
import { ICON } from '@/theme/tokens';

import DeleteAccountDialog from './delete-account-dialog';
import DisplayNameDialog from './display-name-dialog';
import SignInButtons from './sign-in-buttons';

async function askToSignOut(session: Session, token: string): Promise<void> {
  const unsynced = await syncBeforeLeaving(session);
  const message =
    unsynced > 0
      ? `${counted(unsynced, 'change has', 'changes have')} not synced yet. Nothing is lost: this device keeps everything until you sign in here again.`
      : 'Your collection is synced, and will be here when you sign in again.';
  if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await session.end(token);
}

function AccountRows({ user, token }: { user: User; token: string }): ReactNode {
  const session = useSession();
  const [doing, setDoing] = useState<'rename' | 'sign-out' | 'delete'>();
  const finish = (): void => setDoing(undefined);

  function startSignOut(): void {
    setDoing('sign-out');
    askToSignOut(session, token).catch(reportFailure).finally(finish);
  }

  return (
    <>
      <Row
        leading={<Monogram name={user.displayName} />}
        title={user.displayName}
        badge={<Pill label={TIER_NAMES[user.tier]} tone="accent" testID="pill-tier" />}
        facts={`Signed in with ${PROVIDER_NAMES[user.authProvider]}`}
        end={<Icon name="pencil-outline" size={ICON.md} tone="muted" />}
        onPress={() => setDoing('rename')}
        testID="row-account"
      />
      <Row
        icon="logout"
        title="Sign out"
        facts="Your collection stays in your account"
        disabled={doing === 'sign-out'}
        onPress={startSignOut}
        testID="button-sign-out"
      />
      <Row
        icon="delete-outline"
        tone="danger"
        title="Delete account"
        facts="Removes every record and photo, for good"
        onPress={() => setDoing('delete')}
        testID="button-delete-account"
      />
      {doing === 'rename' && <DisplayNameDialog user={user} onClose={finish} />}
      {doing === 'delete' && <DeleteAccountDialog user={user} token={token} onClose={finish} />}
    </>
  );
}

export default function AccountSection(): ReactNode {
  const { user, token } = useSessionState((state) => state);
  return (
    <Section
      title="Account"
      icon="account-outline"
      ruled={user !== null}
      foldable={false}
      testID="section-account"
    >
      {user && token ? (
        <AccountRows user={user} token={token} />
      ) : (
        <>
          <Text tone="muted">
            You are a guest. Sign in to sync between devices and add friends. Everything on this device comes
            with you.
          </Text>
          <SignInButtons />
        </>
      )}
    </Section>
  );
}
