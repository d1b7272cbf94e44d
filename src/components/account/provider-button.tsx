import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';

import WrappingButton from '@/components/ui/wrapping-button';
import { makeStyles } from '@/hooks/use-colours';
import { PROVIDER_MARKS } from '@/theme/provider-marks';
import { ICON, SIZE, SPACE } from '@/theme/tokens';

/** In neutral ink, not our accent, as both providers ask. */
export default function ProviderButton({
  provider,
  ...button
}: {
  provider: Vendor;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <WrappingButton
      {...button}
      label={`Sign in with ${PROVIDER_NAMES[provider]}`}
      kind={provider === 'apple' ? 'filled' : 'outlined'}
      ink="text"
      mark={(colour) => (
        <Svg aria-hidden width={ICON.md} height={ICON.md} viewBox="0 0 24 24">
          <Path d={PROVIDER_MARKS[provider]} fill={colour} />
        </Svg>
      )}
      style={[styles.button, provider === 'google' && styles.google]}
      testID={`button-${provider}`}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  button: { minHeight: SIZE.target + SPACE.xs, paddingHorizontal: SPACE.lg },
  google: { backgroundColor: colours.card, borderColor: colours.outline },
}));
