import { INPUT_LIMITS } from '@contract/input-limits';
import { keysOf } from '@contract/keys-of';

import { foldName } from '@/lib/search/fold-name';

export const HEADER_SEARCH_ROWS = 50;
export const MOST_COLUMNS = 200;

/** Each column's label, then the other headers that mean it, likeliest first. The label is what our CSV writes. */
const UNIT_COLUMNS = {
  name: 'Unit|unit name|datasheet|warscroll|name|model name|miniature|miniatures|mini|model|kit|item|unité|nom|einheit',
  customName: 'Custom name|nickname',
  system: 'Game|game system|system|jeu|spiel',
  faction: 'Faction|faction name|army|race|codex|armée|fraktion|armee',
  subFaction: 'Sub-faction|chapter',
  role: 'Role|battlefield role|unit type',
  quantity: 'Quantity|qty|count|amount|number|no|#|owned|total|quantité|nombre|anzahl|menge',
  copies: 'Copies|squads',
  models:
    'Models|models owned|model count|total models|number of models|no of models|of models|figures|minis|unit size|figurines|modelle',
  status: 'Status|state|stage|paint status|painting status|progress|état|statut|zustand',
  unbuilt: 'Unbuilt|unassembled|on sprue|new on sprue|nos|sprue|in box|nib|sur grappe|ungebaut',
  built: 'Built|assembled|assembly|monté|montés|assemblé|gebaut',
  primed: 'Primed|undercoated|undercoat|sprayed|sous-couché|grundiert',
  painting: 'Painting|in progress|wip|basecoated|basecoat|en cours|in arbeit',
  finished:
    'Finished|painted|done|complete|completed|fully painted|battle ready|peint|peints|terminé|bemalt|fertig',
  finishes: 'Models finished by day',
  tags: 'Tags|tag',
  effort: 'Effort',
  location: 'Location|storage location|storage|stored in|where|emplacement|lagerort',
  pricePaid: 'Price paid|paid|purchase price|cost|price|spent|prix payé|prix|kaufpreis|preis',
  listPrice: 'List price|rrp|msrp|retail price|retail',
  currency: 'Currency|devise|währung',
  acquiredOn:
    'Acquired|date acquired|acquired on|purchase date|date purchased|purchased|bought|date bought|date added|date d’achat|kaufdatum|date|datum',
  legacy: 'Legacy|legends',
  notes: 'Notes|note|comments|comment|remarks|remarques|commentaires|notizen|bemerkungen|anmerkungen',
  catalogUnitId: 'Catalogue id',
  boxId: 'Box id',
} as const;

const PAINT_COLUMNS = {
  paint: 'Paint|paint name|colour name|color name|name|colour|color|peinture|farbe',
  brand: 'Brand|manufacturer|maker|company|marque|marke|hersteller',
  range: 'Range|paint class|paint type|line|class|type|gamme',
  code: 'Code|sku|product code|ref|reference',
  colourHex: 'Hex colour|hex|hex color|colour hex|color hex|hex code',
  owned: 'Owned|count|quantity|qty|pots|have|status',
} as const;

const COLUMNS = { ...UNIT_COLUMNS, ...PAINT_COLUMNS };

export type UnitColumn = keyof typeof UNIT_COLUMNS;
export type Column = keyof typeof COLUMNS;
export type SheetTarget = 'units' | 'paints';

export const TARGET_COLUMNS: Record<SheetTarget, Column[]> = {
  units: keysOf(UNIT_COLUMNS),
  paints: keysOf(PAINT_COLUMNS),
};

export function columnLabel(column: Column): string {
  return COLUMNS[column].split('|')[0];
}

/** "Price (£)" is "price", though "Cost (pts)" is no cost, and "built_count" and "# Built" are "built". */
function headerKey(header: string): string {
  const short = header.slice(0, INPUT_LIMITS.nameLength).replace(/[([](pts|points)[)\]]/i, 'points');
  const key =
    foldName(short.replace(/(?<=.)([([]\D*$|[ _](usd|gbp|eur|aud|cad)$)/i, '')).replaceAll(' ', '') ||
    short.trim();
  return (
    /^(?:models|qty|num|number)?(unbuilt|built|assembled|primed|painted|finished)(?:count|qty|models)?$/.exec(
      key,
    )?.[1] ?? key
  );
}

function meaningsOf(target: SheetTarget): Map<string, { column: Column; rank: number }> {
  return new Map(
    TARGET_COLUMNS[target].flatMap((column) =>
      COLUMNS[column].split('|').map((header, rank) => [headerKey(header), { column, rank }] as const),
    ),
  );
}

const MEANINGS = { units: meaningsOf('units'), paints: meaningsOf('paints') };

/** What each header means. Where two mean the same, as "Faction" and "Army" do, the likelier one has it. */
export function columnsByHeader(headers: readonly string[], target: SheetTarget): (Column | null)[] {
  const meanings = headers.slice(0, MOST_COLUMNS).map((header) => MEANINGS[target].get(headerKey(header)));
  return meanings.map((meaning, index) => {
    const isBeaten = meanings.some(
      (other, at) =>
        meaning && other?.column === meaning.column && (other.rank - meaning.rank || at - index) < 0,
    );
    return meaning && !isBeaten ? meaning.column : null;
  });
}

/** A sheet of any kind may have notes, so they are no sign of one. */
function fit(headers: readonly string[], target: SheetTarget): number {
  return columnsByHeader(headers, target).filter((column) => column && column !== 'notes').length;
}

export function headerScore(cells: readonly string[]): number {
  return Math.max(fit(cells, 'units'), fit(cells, 'paints'));
}

export function guessTarget(headers: readonly string[]): SheetTarget {
  const namesUnits = columnsByHeader(headers, 'units').includes('name');
  if (!namesUnits && columnsByHeader(headers, 'paints').includes('paint')) return 'paints';
  return fit(headers, 'paints') > fit(headers, 'units') ? 'paints' : 'units';
}
