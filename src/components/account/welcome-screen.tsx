import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SessionEnd } from '@contract/api/events';
import { STAGES } from '@contract/vocabulary';

import PrivacyButton from '@/components/help/privacy-button';
import { lazyPart } from '@/components/shell/lazy-screens';
import Button from '@/components/ui/button';
import Logo from '@/components/ui/logo';
import Notice from '@/components/ui/notice';
import Screen from '@/components/ui/screen';
import StageBar from '@/components/ui/stage-bar';
import StageMark from '@/components/ui/stage-mark';
import Text from '@/components/ui/text';
import { FAN_APP_NOTICE, STATUS_LABELS } from '@/constants/labels';
import { useLargeText } from '@/hooks/use-layout';
import { useSession, useSessionState } from '@/hooks/use-session';
import { Box } from '@/platform/elements/box';
import { reportFailure } from '@/services/feedback';
import { ICON, SIZE, SPACE } from '@/theme/tokens';

import WelcomeSignIn from './welcome-sign-in';

const ClosedAccountsWatch = lazyPart((screens) => screens.ClosedAccountsWatch);

const LOGO_SIZE = 132;
const ONE_OF_EACH = { unbuilt: 1, built: 1, primed: 1, painting: 1, finished: 1 };

const ENDINGS: Record<SessionEnd, { title: string; message: string }> = {
  'signed-out': {
    title: 'You were signed out',
    message: 'Your collection and any unsynced changes are safe on this device. Sign in again to carry on.',
  },
  'account-deleted': {
    title: 'Account deleted',
    message: 'Its records and photos have been removed from the server and from this device.',
  },
};

function Pipeline(): ReactNode {
  return (
    <Box aria-hidden style={styles.block}>
      <StageBar counts={ONE_OF_EACH} />
      <Box style={styles.stages}>
        {STAGES.map((stage) => (
          <Box key={stage} style={styles.stage}>
            <StageMark status={stage} size={ICON.md} />
            <Text variant="caption" tone="muted" allowFontScaling={false}>
              {STATUS_LABELS[stage]}
            </Text>
          </Box>
        ))}
      </Box>
    </Box>
  );
}

export default function WelcomeScreen(): ReactNode {
  const session = useSession();
  const ended = useSessionState((state) => state.ended);
  const pause = useLargeText() ? ' ' : '\n';
  const { top } = useSafeAreaInsets();
  return (
    <Screen title="Welcome" header={<Box style={{ height: top }} />} testID="screen-welcome">
      <Box style={styles.page}>
        <Box style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Text variant="brand" tone="accent" level={1} allowFontScaling={false}>
            Sprueborn
          </Text>
          <Text variant="lead" tone="muted" centred>
            Every model you own,{pause}from sprue to finished.
          </Text>
        </Box>
        {ended ? <Notice {...ENDINGS[ended]} testID="notice-session-ended" /> : <Pipeline />}
        <Box style={styles.ways}>
          <WelcomeSignIn />
          <Button
            kind="text"
            label="Continue as guest"
            onPress={() => session.continueAsGuest().catch(reportFailure)}
            testID="button-guest"
          />
          <Text variant="caption" tone="muted" centred>
            A guest’s collection stays on this device. Sign in at any time, and it comes with you.
          </Text>
        </Box>
      </Box>
      <Box>
        <Text variant="caption" tone="muted" centred>
          {FAN_APP_NOTICE}
        </Text>
        <PrivacyButton />
      </Box>
      <ClosedAccountsWatch />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.listPane,
    gap: SPACE.xxl,
    padding: SPACE.md,
  },
  brand: { alignItems: 'center', gap: SPACE.sm },
  block: { gap: SPACE.md },
  ways: { gap: SPACE.sm },
  stages: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', gap: SPACE.xs },
});
