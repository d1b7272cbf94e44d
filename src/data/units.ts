import type { SizeRow, UnitRow } from './rows';
import type { CatalogUnit, UnitSize } from './types';

function toSize([models, points]: SizeRow): UnitSize {
  return { models, points };
}

function toUnit(row: UnitRow): CatalogUnit {
  const [id, system, factionId, subFactionId, name, role, sizeRows, ...traits] = row;
  const [legacy, unique, canReinforce, keywords, aliases, repeat] = traits;
  const sizes = sizeRows.map(toSize);
  return {
    id,
    system,
    factionId,
    subFactionId,
    name,
    role,
    points: sizes[0].points,
    minModels: sizes[0].models,
    maxModels: sizes[sizes.length - 1].models,
    sizes,
    legacy: legacy === 1,
    unique: unique === 1,
    canReinforce: canReinforce === 1,
    keywords,
    aliases,
    repeat: repeat && { from: repeat[0], sizes: repeat[1].map(toSize) },
  };
}

export async function readUnits(): Promise<CatalogUnit[]> {
  const { default: table } = await import('./generated/units.json');
  return (table.rows as UnitRow[]).map(toUnit);
}
