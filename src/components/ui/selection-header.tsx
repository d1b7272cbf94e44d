import { type ReactNode, useEffect } from 'react';

import type { Selection } from '@/hooks/use-selection';
import { useIsVisible } from '@/hooks/use-visible';
import { formatCount } from '@/lib/text/counted';
import { watchShortcut } from '@/platform/keyboard/shortcuts';

import HeaderBar from './header-bar';
import IconButton from './icon-button';

/** The title bar while rows are being chosen. Two actions fit a small phone; put more in the screen's footer. */
export default function SelectionHeader({
  selection,
  count,
  facts,
  allIds,
  actions,
}: {
  selection: Selection;
  /** For rows that can each stand for several things. */
  count?: number;
  facts?: string;
  /** Offers "Select all". */
  allIds?: readonly string[];
  actions?: ReactNode;
}): ReactNode {
  const visible = useIsVisible();
  useEffect(() => (visible ? watchShortcut('escape', selection.end) : undefined), [visible, selection.end]);

  return (
    <HeaderBar
      title={`${formatCount(count ?? selection.ids.size)} selected`}
      subtitle={facts}
      leading={
        <IconButton
          icon="close"
          label="End selection"
          tone="text"
          onPress={selection.end}
          testID="button-end-selection"
        />
      }
      actions={
        <>
          {allIds && (
            <IconButton
              icon="check-all"
              label="Select all"
              onPress={() => selection.select(allIds)}
              testID="button-select-all"
            />
          )}
          {actions}
        </>
      }
    />
  );
}
