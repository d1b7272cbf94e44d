import type { ReactNode } from 'react';

import { type CardPosition, positionIn } from './card-styles';
import type { IconName } from './icon';

/** One card of a `CardList`. */
export interface CardGroup<T> {
  key: string;
  items: readonly T[];
  /** Gives the card a header that folds it. */
  title?: string;
  icon?: IconName;
  /** The number of items, unless given. */
  count?: number | string;
  action?: ReactNode;
  /** A label above a run of cards that share it, such as a sub-faction. */
  heading?: string;
}

export type Cell<T> = { key: string } & (
  | { kind: 'heading'; text: string }
  | { kind: 'header'; group: CardGroup<T>; open: boolean; position: CardPosition }
  | { kind: 'row'; item: T; position: CardPosition }
);

export function cellsOf<T>(
  groups: readonly CardGroup<T>[],
  keyOf: (item: T) => string,
  isOpen: (key: string) => boolean,
): Cell<T>[] {
  const cells: Cell<T>[] = [];
  groups.forEach((group, groupIndex) => {
    const { key, items, title, heading } = group;
    if (heading && heading !== groups[groupIndex - 1]?.heading) {
      cells.push({ kind: 'heading', key: `heading/${key}`, text: heading });
    }
    const open = !title || isOpen(key);
    const rows = open ? items : [];
    const headers = title ? 1 : 0;
    const length = headers + rows.length;
    if (title)
      cells.push({ kind: 'header', key: `header/${key}`, group, open, position: positionIn(0, length) });
    rows.forEach((item, index) =>
      cells.push({
        kind: 'row',
        key: `row/${key}/${keyOf(item)}`,
        item,
        position: positionIn(headers + index, length),
      }),
    );
  });
  return cells;
}
