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

const lastCells = new WeakMap<object, Cell<unknown> & { kind: 'row' }>();

/** The same cell for an item that has not changed or moved, which is how the list knows not to redraw it. */
function rowCell<T>(key: string, item: T, position: CardPosition): Cell<T> {
  const cell = { kind: 'row', key, item, position } as const;
  if (typeof item !== 'object' || item === null) return cell;
  const last = lastCells.get(item);
  if (last?.key === key && last.position === position) return last as typeof cell;
  lastCells.set(item, cell);
  return cell;
}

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
      cells.push(rowCell(`row/${key}/${keyOf(item)}`, item, positionIn(headers + index, length))),
    );
  });
  return cells;
}
