import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

import Text from './text';

export default function HeaderBar({
  title,
  titleLines = 3,
  subtitle,
  leading,
  actions,
}: {
  title: string;
  titleLines?: number;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Box style={[styles.bar, { paddingTop: top, minHeight: SIZE.header + top }]}>
      {leading}
      <Box style={[styles.titles, !leading && styles.inset]}>
        <Text variant="title" level={1} numberOfLines={titleLines} maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {actions}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colours.card,
    borderBottomWidth: HAIRLINE,
    borderColor: colours.border,
  },
  titles: { flex: 1, padding: SPACE.xs },
  inset: { paddingLeft: SPACE.md },
}));
