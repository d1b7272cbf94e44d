import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { pressOnSpace } from '@/platform/space-key';
import type { Tone } from '@/theme/skins';
import { DISABLED_OPACITY, ICON, SIZE, SPACE } from '@/theme/tokens';

import { type CardPosition, useCardStyles } from './card-styles';
import CheckMark from './check-mark';
import Icon, { type IconName } from './icon';
import IconTile from './icon-tile';
import Text from './text';

/** One ruled line of a card. */
export default function Row({
  title,
  facts,
  tone,
  icon,
  leading,
  badge,
  footer,
  end,
  chevron,
  trailing,
  children,
  checked,
  selected,
  position,
  onPress,
  role,
  disabled,
  testID,
  ...pressable
}: Pick<PressableProps, 'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  facts?: string;
  tone?: Tone;
  /** Drawn in a tile, unless there is a `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Follows the title. Like `footer` and `end`, it is part of the row's button, so it holds no control. */
  badge?: ReactNode;
  footer?: ReactNode;
  end?: ReactNode;
  chevron?: boolean;
  /** Controls, beside the row's button. */
  trailing?: ReactNode;
  /** Sits under the row at its full width, and may hold controls. */
  children?: ReactNode;
  /** True or false makes the row a checkbox, or a radio by `role`, whose mark replaces the tile. */
  checked?: boolean;
  /** Marks the row whose detail is open. */
  selected?: boolean;
  /** Draws this part of a card. Leave it out inside a `Card`, `Section` or `RowGroup`. */
  position?: CardPosition;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const card = useCardStyles();
  const actsAs = role ?? (checked === undefined ? 'button' : 'checkbox');
  const tile = leading ?? (icon && <IconTile icon={icon} tone={tone} />);
  const mainStyle = [styles.main, disabled && styles.disabled];

  const name = (
    <Text variant="strong" tone={tone} numberOfLines={4} style={styles.title}>
      {title}
    </Text>
  );
  const content = (
    <>
      {checked === undefined ? (
        tile
      ) : (
        <View style={tile ? styles.markTile : undefined}>
          <CheckMark checked={checked} round={actsAs === 'radio'} />
        </View>
      )}
      <View style={styles.words}>
        {badge ? (
          <View style={styles.titleLine}>
            {name}
            {badge}
          </View>
        ) : (
          name
        )}
        {facts ? (
          <Text variant="caption" tone="muted">
            {facts}
          </Text>
        ) : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {end}
      {chevron && <Icon name="chevron-right" size={ICON.md} tone="muted" />}
    </>
  );

  return (
    <View style={position && card[position]} testID={testID}>
      {position !== 'first' && position !== 'only' && <View style={card.rule} />}
      <View style={[styles.line, (selected || (checked && position)) && styles.wash]}>
        {onPress ? (
          <Pressable
            role={actsAs}
            aria-checked={checked}
            aria-current={selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={mainStyle}
            {...(actsAs !== 'button' && !disabled && pressOnSpace(onPress))}
            {...pressable}
          >
            {({ pressed, hovered }) => (
              <>
                {(pressed || hovered) && <View style={[styles.highlight, pressed && styles.wash]} />}
                {content}
              </>
            )}
          </Pressable>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  line: { flexDirection: 'row' },
  // Static, so that its highlight fills the whole line, behind the trailing controls too.
  main: {
    position: 'static',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.target + SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.hair,
    outlineOffset: -SPACE.hair,
  },
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: colours.hover },
  wash: { backgroundColor: colours.wash },
  disabled: { opacity: DISABLED_OPACITY },
  markTile: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  title: { flexShrink: 1 },
  footer: { marginTop: SPACE.xs + SPACE.hair, gap: SPACE.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '55%', paddingRight: SPACE.sm },
  below: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: SPACE.sm },
}));
