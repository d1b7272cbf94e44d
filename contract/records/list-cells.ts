import { dequal } from 'dequal/lite';

import type { Cell } from '@contract/envelope';

// A list is a cell per item ("steps/<id>", null once removed) and a cell ("steps") with their order.

export type ListItem = string | { id: string };
type Cells = Record<string, Cell>;

function itemId(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

export function readList(cells: Cells, list: string): ListItem[] {
  if (!cells[list]) return [];
  const prefix = `${list}/`;
  const ordered = new Set((cells[list][1] as string[]).map((id) => prefix + id));
  // Another device's additions are missing from the order that won, and go last.
  const others = Object.keys(cells)
    .filter((name) => name.startsWith(prefix) && !ordered.has(name))
    .sort((a, b) => cells[a][0] - cells[b][0] || (a < b ? -1 : 1));
  return [...ordered, ...others].flatMap((name) => (cells[name]?.[1] as ListItem | null) ?? []);
}

export function changedListCells(list: string, before: ListItem[], after: ListItem[], stamp: number): Cells {
  const changed: Cells = {};
  const held = new Map(before.map((item) => [itemId(item), item]));
  const wanted = new Map(after.map((item) => [itemId(item), item]));
  for (const [id, item] of wanted) {
    const old = held.get(id);
    // Spread over the old item, to keep what a newer app put in it.
    const value = typeof old === 'object' && typeof item === 'object' ? { ...old, ...item } : item;
    if (!dequal(old, value)) changed[`${list}/${id}`] = [stamp, value];
  }
  for (const id of held.keys()) if (!wanted.has(id)) changed[`${list}/${id}`] = [stamp, null];
  const order = [...wanted.keys()];
  if (!dequal([...held.keys()], order)) changed[list] = [stamp, order];
  return changed;
}
