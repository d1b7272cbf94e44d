import type { BoxRow } from './rows';
import type { CatalogBox } from './types';

function toBox(row: BoxRow): CatalogBox {
  const [id, system, name, kind, year, barcodes, lineRows, prices, priceDate, unconfirmed] = row;
  const [listPriceUSD, listPriceGBP, listPriceEUR, bandPriceUSD] = prices;
  const lines = lineRows.map(([unitId, models, half, altUnitIds]) => ({ unitId, models, half, altUnitIds }));
  return {
    id,
    system,
    name,
    kind,
    year,
    barcodes,
    lines,
    halves: [...new Set(lines.flatMap(({ half }) => half ?? []))],
    listPriceUSD,
    listPriceGBP,
    listPriceEUR,
    bandPriceUSD,
    priceDate,
    unconfirmed: unconfirmed === 1,
  };
}

export async function readBoxes(): Promise<CatalogBox[]> {
  const { default: table } = await import('./generated/boxes.json');
  return (table.rows as BoxRow[]).map(toBox);
}
