import { use, useState } from 'react';

import { useBackButton } from './use-back-button';
import { VisibleContext } from './use-visible';

export interface Selection {
  active: boolean;
  ids: ReadonlySet<string>;
  /** Starts a selection if there is none. Unticking the last row ends it. */
  toggle(id: string): void;
  /** Selects exactly these. An empty list starts a selection with nothing ticked. */
  select(ids: Iterable<string>): void;
  end(): void;
}

const NONE: ReadonlySet<string> = new Set();

function toggled(ids: ReadonlySet<string> | null, id: string): ReadonlySet<string> | null {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next.size > 0 ? next : null;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const active = ids !== null;
  // Visibility is read last, so that leaving and returning redraws no list without a selection.
  useBackButton(active && use(VisibleContext), () => setIds(null));

  return {
    active,
    ids: ids ?? NONE,
    toggle: (id) => setIds((held) => toggled(held, id)),
    select: (chosen) => setIds(new Set(chosen)),
    end: () => setIds(null),
  };
}

/** The props of a row that opens on a press, and that a long press, or any press during a selection, ticks. */
export function selectableRow(
  selection: Selection,
  id: string,
  open: () => void,
): { checked: boolean | undefined; onPress(): void; onLongPress(): void } {
  const toggle = (): void => selection.toggle(id);
  return {
    checked: selection.active ? selection.ids.has(id) : undefined,
    onPress: selection.active ? toggle : open,
    onLongPress: toggle,
  };
}
