import type { ReactNode } from 'react';
import { View } from 'react-native';

import Field from '@/components/ui/field';
import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { useFeature } from '@/hooks/use-workspace';
import { promptUpgrade } from '@/services/feedback';
import { ICON, RADIUS, SPACE } from '@/theme/tokens';

export const PICTURE_SIDE = 60;

export interface Pictured<V> {
  value: V;
  label: string;
  picture: ReactNode;
  /** Any other tier gets the upgrade prompt. */
  heroOnly: boolean;
}

/** Chooses one of a few looks by its picture. */
export default function PictureChoice<V extends string>({
  label,
  hint,
  options,
  value,
  onChange,
  disabled,
  testID,
}: {
  label: string;
  hint?: string;
  options: readonly Pictured<V>[];
  value: V | null | undefined;
  onChange: (value: NoInfer<V>) => void;
  disabled?: boolean;
  testID: string;
}): ReactNode {
  const styles = useStyles();
  const inPairs = useLargeText();
  const isHero = useFeature('heroLook');
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const chosen = option.value === value;
          const locked = option.heroOnly && !isHero;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={locked ? `${option.label}, part of the Hero plan` : option.label}
              feedback="fade"
              disabled={disabled}
              onPress={() => (locked ? promptUpgrade({ feature: 'heroLook' }) : onChange(option.value))}
              style={[styles.option, inPairs && styles.half]}
              testID={`${testID}-${option.value.toLowerCase()}`}
            >
              <View style={[styles.ring, chosen && styles.chosen]}>
                <View style={styles.picture}>{option.picture}</View>
                {(chosen || locked) && (
                  <View style={styles.badge}>
                    <Icon name={locked ? 'lock-outline' : 'check'} size={ICON.sm} tone="onAccent" />
                  </View>
                )}
              </View>
              <Text variant="label" tone={chosen ? 'accent' : 'muted'} centred>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  option: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.tile },
  half: { flexBasis: '50%' },
  ring: {
    padding: SPACE.hair,
    borderWidth: SPACE.hair,
    borderColor: colours.rule,
    borderRadius: RADIUS.card,
  },
  chosen: { borderColor: colours.accent },
  picture: {
    width: PICTURE_SIDE,
    height: PICTURE_SIDE,
    borderRadius: RADIUS.card - SPACE.xs,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    right: -SPACE.xs,
    bottom: -SPACE.xs,
    padding: SPACE.hair,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accent,
  },
}));
