import { definePart } from '@/data/part';
import type { RegimentOption } from '@/data/types';
import { regimentOptionsPart, type UnitCatalogue, unitsPart } from '@/lib/catalogue/catalogue';

/** The catalogue's units, with who may follow whom. */
export interface ArmyRules extends UnitCatalogue {
  optionsOf(leaderId: string): readonly RegimentOption[];
  /** The id of the one leader that a free companion comes with. */
  patronOf(unitId: string): string | undefined;
}

export const armyRulesPart = definePart(async (): Promise<ArmyRules> => {
  const [catalogue, options] = await Promise.all([unitsPart.load(), regimentOptionsPart.load()]);
  const patrons = new Map<string, string>();
  for (const { min, unitIds, leaderId } of [...options.values()].flat()) {
    for (const id of unitIds) if (min > 0 && catalogue.unit(id)?.points === 0) patrons.set(id, leaderId);
  }
  return { ...catalogue, optionsOf: (id) => options.get(id) ?? [], patronOf: (id) => patrons.get(id) };
});
