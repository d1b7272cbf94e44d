import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STAGES } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import Logo from '@/components/ui/logo';
import Screen from '@/components/ui/screen';
import StageBar from '@/components/ui/stage-bar';
import StageMark from '@/components/ui/stage-mark';
import Text from '@/components/ui/text';
import { FAN_APP_NOTICE, STATUS_LABELS } from '@/constants/labels';
import { useSession } from '@/hooks/use-session';
import { reportFailure } from '@/services/feedback';
import { ICON, SIZE, SPACE } from '@/theme/tokens';

const LOGO_SIZE = 132;
const ONE_OF_EACH = { unbuilt: 1, built: 1, primed: 1, painting: 1, finished: 1 };

function Pipeline(): ReactNode {
  return (
    <View aria-hidden style={styles.block}>
      <StageBar counts={ONE_OF_EACH} />
      <View style={styles.stages}>
        {STAGES.map((stage) => (
          <View key={stage} style={styles.stage}>
            <StageMark status={stage} size={ICON.md} />
            <Text variant="caption" tone="muted" allowFontScaling={false}>
              {STATUS_LABELS[stage]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export default function WelcomeScreen(): ReactNode {
  const session = useSession();
  const { top } = useSafeAreaInsets();
  return (
    <Screen title="Welcome" header={<View style={{ height: top }} />} testID="screen-welcome">
      <View style={styles.page}>
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Text variant="brand" tone="accent" level={1} allowFontScaling={false}>
            Sprueborn
          </Text>
          <Text variant="lead" tone="muted" centred>
            Every model you own, from sprue to finished.
          </Text>
        </View>
        <Pipeline />
        <View style={styles.block}>
          <Button
            label="Continue as guest"
            onPress={() => session.continueAsGuest().catch(reportFailure)}
            testID="button-guest"
          />
          <Text variant="caption" tone="muted" centred>
            A guest’s collection stays on this device and works offline.
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="muted" centred>
        {FAN_APP_NOTICE}
      </Text>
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
  stages: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', gap: SPACE.xs },
});
