import type { BoxKind, CatalogBox } from '@/data/types';

export const BOX_KIND_LABELS: Record<BoxKind, string> = {
  patrol: 'Combat Patrol',
  spearhead: 'Spearhead',
  battleforce: 'Battleforce',
  starter: 'Starter set',
  launch: 'Launch box',
  kit: 'Kit',
};

/** Names repeat across editions, so a set carries its year. */
export function boxTitle({ name, kind, year }: CatalogBox): string {
  return kind !== 'kit' && year && !name.includes(String(year)) ? `${name} (${year})` : name;
}
