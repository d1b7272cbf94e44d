import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/platform/elements/box';

import { useCardStyles } from './card-styles';
import type { IconName } from './icon';
import SectionHeader from './section-header';

/** A titled card. It pads and spaces its children or, when `ruled`, holds rows edge to edge. */
export default function Section({
  title,
  icon,
  count,
  action,
  ruled,
  foldable = true,
  startFolded = false,
  children,
  testID,
}: {
  title: string;
  icon?: IconName;
  count?: number | string;
  action?: ReactNode;
  ruled?: boolean;
  foldable?: boolean;
  startFolded?: boolean;
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const card = useCardStyles();
  const [open, setOpen] = useState(!startFolded);
  return (
    <Box style={card.only} testID={testID}>
      <SectionHeader
        title={title}
        icon={icon}
        count={count}
        action={action}
        open={open}
        onToggle={foldable ? () => setOpen(!open) : undefined}
      />
      {open && <Box style={!ruled && [card.padded, styles.body]}>{children}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 0 } });
