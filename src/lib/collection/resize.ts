import type { ShownUnit } from './shown-unit';

export type UnitCount = Pick<ShownUnit, 'quantity' | 'models'>;

/** Each copy keeps its number of models. */
export function withQuantity(size: UnitCount, quantity: number): UnitCount {
  return { quantity, models: Math.max(quantity, Math.round((size.models / size.quantity) * quantity)) };
}
