import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import type { PressProps } from '@/platform/elements/press';
import type { Tone } from '@/theme/skins';
import { DISABLED_OPACITY, ICON, SIZE, SPACE } from '@/theme/tokens';

import { type CardPosition, useCardStyles } from './card-styles';
import CheckMark from './check-mark';
import Icon, { type IconName } from './icon';
import IconTile from './icon-tile';
import Text from './text';
import Touchable from './touchable';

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
}: Pick<PressProps, 'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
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
        <Box style={tile ? styles.markTile : undefined}>
          <CheckMark checked={checked} round={actsAs === 'radio'} />
        </Box>
      )}
      <Box style={styles.words}>
        {badge ? (
          <Box style={styles.titleLine}>
            {name}
            {badge}
          </Box>
        ) : (
          name
        )}
        {facts ? (
          <Text variant="caption" tone="muted">
            {facts}
          </Text>
        ) : null}
        {footer ? <Box style={styles.footer}>{footer}</Box> : null}
      </Box>
      {end}
      {chevron && <Icon name="chevron-right" size={ICON.md} tone="muted" />}
    </>
  );

  return (
    <Box style={position && card[position]} testID={testID}>
      {position !== 'first' && position !== 'only' && <Box style={card.rule} />}
      <Box style={[styles.line, (selected || (checked && position)) && styles.wash]}>
        {onPress ? (
          <Touchable
            role={actsAs}
            aria-checked={checked}
            aria-current={selected}
            feedback="spread"
            disabled={disabled}
            onPress={onPress}
            style={styles.main}
            {...pressable}
          >
            {content}
          </Touchable>
        ) : (
          <Box style={[styles.main, disabled && styles.disabled]}>{content}</Box>
        )}
        {trailing ? <Box style={styles.trailing}>{trailing}</Box> : null}
      </Box>
      {children ? <Box style={styles.below}>{children}</Box> : null}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  // Positioned, so that a press tints the whole line, the trailing controls too.
  line: { position: 'relative', flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.target + SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.hair,
    outlineOffset: -SPACE.hair,
  },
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
