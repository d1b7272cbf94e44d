import type { ReactNode } from 'react';

import type { IconName } from './icon';

/** One choice of a set of chips, a segmented switch or a select. */
export interface Option<V extends string | number> {
  value: V;
  label: string;
  icon?: IconName;
  /** Takes the icon's place, as a stage mark or a swatch does. */
  leading?: ReactNode;
  /** A second line, in a select's list. */
  facts?: string;
  disabled?: boolean;
}

/** The options of a vocabulary, in its order. */
export function optionsOf<V extends string>(
  values: readonly V[],
  labels?: Record<NoInfer<V>, string>,
): Option<V>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}
