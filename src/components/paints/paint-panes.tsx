import { type ReactNode, useState } from 'react';

import SplitView from '@/components/ui/split-view';
import { useLayout } from '@/hooks/use-layout';

import { paintLink } from './links';
import PaintScreen from './paint-screen';
import { PaintPaneContext } from './use-open-paint';

/** A list of paints, with the chosen one beside it when the layout is wide. */
export default function PaintPanes({
  isEmpty,
  children,
}: {
  isEmpty?: boolean;
  children: ReactNode;
}): ReactNode {
  const { wide } = useLayout();
  const [openId, open] = useState<string>();
  return (
    <PaintPaneContext value={wide ? { openId, open } : null}>
      <SplitView
        list={children}
        detail={openId && <PaintScreen key={openId} id={openId} />}
        link={openId ? paintLink(openId) : undefined}
        isEmpty={isEmpty}
        hint="Choose a paint to see the closest that you own, and its equivalents."
      />
    </PaintPaneContext>
  );
}
