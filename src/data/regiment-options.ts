import type { RegimentOptionRow } from './rows';
import type { RegimentOption } from './types';

export async function readRegimentOptions(): Promise<RegimentOption[]> {
  const { default: table } = await import('./generated/regiment-options.json');
  return (table.rows as RegimentOptionRow[]).map(
    ([leaderId, label, min, max, keywords, excludedKeywords, unitIds]) => ({
      leaderId,
      label,
      min,
      max,
      keywords,
      excludedKeywords,
      unitIds,
    }),
  );
}
