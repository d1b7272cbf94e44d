import type { Feature, LimitName } from '@contract/tiers';

export interface Usage {
  limit: LimitName;
  amount: number;
  /** Set where the limit holds separately for each unit or season. */
  per?: string;
}

/** How one record type is stored, merged and limited. It needs no zod, which keeps zod off the first screen. */
export interface RecordEntry<F> {
  /** The record type's array in backups and exports. */
  plural: string;
  label: string;
  /** Every field, with the value that it reads as until someone sets it. Part of the stored format. */
  defaults: F;
  /** The fields that default to null and hold a number once set. Other such fields hold text. */
  optionalNumbers?: readonly (keyof F & string)[];
  /** Fields that only make sense together, and so share one stamp. */
  groups?: Record<string, readonly (keyof F & string)[]>;
  /** Amounts that merge one by one, and read in the record's `currency`. */
  prices?: readonly (keyof F & string)[];
  /** Arrays of strings, or of items with an `id`, whose items merge one by one. */
  lists?: readonly (keyof F & string)[];
  /** Makes fields agree again after a merge took them from different devices. */
  reconcile?(fields: F): F;
  /** The record that this one is hidden, brought back and finally removed with. */
  parent?(fields: F): { type: string; id: string };
  usage?(fields: F): Usage | null;
  /** The paid feature that a change needs, if any. */
  needs?(after: F, before: F | undefined): Feature | null;
}
