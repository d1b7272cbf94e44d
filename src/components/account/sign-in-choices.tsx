import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PROVIDER_NAMES, type Vendor, VENDORS } from '@contract/api/vendors';

import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useSession } from '@/hooks/use-session';
import { Box } from '@/platform/elements/box';
import { describeFailure } from '@/services/feedback';
import type { Session } from '@/services/session/session';
import { SIZE, SPACE } from '@/theme/tokens';

import ProviderButton from './provider-button';

function describeOff(off: Vendor[], hasServer: boolean): string {
  if (!hasServer) return 'This build has no server, so it cannot sign in.';
  return `${off.map((provider) => PROVIDER_NAMES[provider]).join(' and ')} sign-in ${off.length > 1 ? 'are' : 'is'} not set up on this server.`;
}

/** The parts that use the network are handed in, because Welcome shows before they have loaded. */
export default function SignInChoices({
  signInWith,
  ProvidersWatch,
}: {
  signInWith: (session: Session, provider: Vendor) => Promise<void>;
  ProvidersWatch: ComponentType<{ onKnown: (providers: Vendor[]) => void }>;
}): ReactNode {
  const session = useSession();
  const hasServer = session.apiUrl !== '';
  const [offered, setOffered] = useState<readonly Vendor[]>(hasServer ? VENDORS : []);
  const [attempt, setAttempt] = useState<{ provider: Vendor; failure?: string }>();
  const busyWith = attempt?.failure ? undefined : attempt?.provider;
  const off = VENDORS.filter((provider) => !offered.includes(provider));

  function signIn(provider: Vendor): void {
    setAttempt({ provider });
    signInWith(session, provider).then(
      () => setAttempt(undefined),
      (error: unknown) => setAttempt({ provider, failure: describeFailure(error) }),
    );
  }

  return (
    <Box style={styles.buttons}>
      {hasServer && <ProvidersWatch onKnown={setOffered} />}
      {attempt?.failure && !off.includes(attempt.provider) ? (
        <Notice
          tone="danger"
          message={attempt.failure}
          action={{ label: 'Try again', onPress: () => signIn(attempt.provider), testID: 'button-retry' }}
          testID="notice-sign-in"
        />
      ) : null}
      {VENDORS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={busyWith === provider}
          disabled={busyWith !== undefined || off.includes(provider)}
          onPress={() => signIn(provider)}
        />
      ))}
      {off.length > 0 && (
        <Text variant="caption" tone="muted" centred>
          {describeOff(off, hasServer)}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'center', width: '100%', maxWidth: SIZE.listPane, gap: SPACE.sm },
});
