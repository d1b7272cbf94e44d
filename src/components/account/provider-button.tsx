import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles, useColours } from '@/hooks/use-colours';
import { PROVIDER_MARKS } from '@/theme/provider-marks';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** In neutral ink, not our accent, as both providers ask. */
export default function ProviderButton({
  provider,
  busy,
  disabled,
  onPress,
}: {
  provider: Vendor;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const tone = provider === 'apple' ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-busy={busy}
      feedback="fade"
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[provider]]}
      testID={`button-${provider}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        <Svg aria-hidden width={ICON.md} height={ICON.md} viewBox="0 0 24 24">
          <Path d={PROVIDER_MARKS[provider]} fill={colours[tone]} />
        </Svg>
      )}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        Sign in with {PROVIDER_NAMES[provider]}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
  },
  apple: { backgroundColor: colours.text },
  google: { backgroundColor: colours.card, borderWidth: HAIRLINE, borderColor: colours.outline },
  label: { flexShrink: 1 },
}));
