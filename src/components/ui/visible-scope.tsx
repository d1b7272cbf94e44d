import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { GateContext, useIsVisible, VisibleContext } from '@/hooks/use-visible';
import { createGate } from '@/lib/async/gate';
import { coveredStyle, screenStyle } from '@/platform/covered-views';
import { Box } from '@/platform/elements/box';

/** Keeps its children mounted while out of sight, with their live queries at rest. */
export default function VisibleScope({
  visible,
  children,
}: {
  visible: boolean;
  children: ReactNode;
}): ReactNode {
  const shown = useIsVisible() && visible;
  const [gate] = useState(createGate);

  useLayoutEffect(() => gate.setOpen(shown), [gate, shown]);

  return (
    <GateContext value={gate}>
      <VisibleContext value={shown}>
        <Box aria-hidden={!visible} collapsable={false} style={[styles.fill, !visible && styles.covered]}>
          {children}
        </Box>
      </VisibleContext>
    </GateContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, ...screenStyle }, covered: coveredStyle });
