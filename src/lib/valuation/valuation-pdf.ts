import type { Currency } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { factionName } from '@/lib/catalogue/factions';
import { describeListPrice, type ListPrice } from '@/lib/catalogue/list-price';
import { tagFacts, unitName } from '@/lib/collection/shown-unit';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';
import { formatMinor } from '@/lib/money/format-money';
import { type PdfDocument, tiles } from '@/lib/pdf/document';
import { html, type Markup } from '@/lib/pdf/html';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

import type { Plate } from './plates';
import {
  copiesIn,
  linesByFaction,
  SOURCE_DATES,
  type Valuation,
  type ValuedUnit,
  worthOf,
} from './valuation';

export interface Edition {
  today: string;
  timeZone: string | null;
  plates: readonly Plate[];
  /** Documentation photos whose pictures could not be had. */
  missing: number;
}

type PlatesByUnit = ReadonlyMap<string, Plate[]>;

function plateNumbers(plates: readonly Plate[] = []): string | undefined {
  const [first, last] = [plates[0]?.number, plates.at(-1)?.number];
  if (!first) return undefined;
  return first === last ? `Photo ${first}` : `Photos ${first}–${last}`;
}

/** The reader is the insurer, so the owner is not "you". */
function sourceOf(price: ListPrice): string {
  return price.box ? describeListPrice({ ...price, estimate: false }) : 'Owner’s figure';
}

function unitCell({ unit, price }: ValuedUnit, plates: PlatesByUnit): Markup {
  const shown = plateNumbers(plates.get(unit.id));
  const facts = joinFacts(
    unit.customName && unit.name,
    counted(unit.models, 'model'),
    STATUS_LABELS[unit.status],
    tagFacts(unit),
    price ? sourceOf(price) : factionName(unit.factionId),
  );
  return html`<td>
    ${unitName(unit)} ${shown && html`<span class="pill">${shown}</span>`}<br /><small>${facts}</small>
  </td>`;
}

function numberCells(...values: string[]): Markup[] {
  return values.map((value) => html`<td class="number">${value}</td>`);
}

function head(first: string, ...numbers: string[]): Markup {
  return html`<thead>
    <tr>
      <th>${first}</th>
      ${numbers.map((label) => html`<th class="number">${label}</th>`)}
    </tr>
  </thead>`;
}

function summary(priced: ValuedUnit[], { currency, minor }: Valuation): Markup {
  const row = (label: string, lines: ValuedUnit[], worth: number): Markup =>
    html`<tr>
      <td>${label}</td>
      ${numberCells(formatCount(copiesIn(lines)), formatMinor(worth, currency))}
    </tr>`;
  return html`<h2>Summary</h2>
    <table>
      ${head('Faction', 'Priced units', 'Value')}
      ${linesByFaction(priced).map(([id, lines]) => row(factionName(id), lines, worthOf(lines)))}
      <tfoot>
        ${row('Total at list price', priced, minor)}
      </tfoot>
    </table>`;
}

function method({ currency, lines, estimatedMinor, unpriced }: Valuation, missing: number): Markup {
  const printed = worthOf(lines.filter(({ unit, price }) => price?.box && unit.tags.includes('printed')));
  const notes = [
    `Each unit is valued at the list price of one copy times its quantity, in ${currency}. A unit that shares a box takes its share of the box’s price, and one with more or fewer models than its box is priced in proportion. Assembly and painting are not valued.`,
    SOURCE_DATES,
    estimatedMinor > 0 &&
      `A price marked “est.” is an estimate, converted from another currency, or taken from kits in the same price band. Estimates make up ${formatMinor(estimatedMinor, currency)} of the total.`,
    printed > 0 &&
      `Units marked 3D Printed that take the price of the publisher’s kit make up ${formatMinor(printed, currency)} of the total.`,
    unpriced.length > 0 &&
      `The total leaves out ${counted(copiesIn(unpriced), 'unit')} with no known price, listed after the factions.`,
    missing > 0 && `The appendix leaves out ${counted(missing, 'photo')} that could not be loaded.`,
  ];
  return html`<div class="note">
    <strong>How this was worked out</strong>
    <ul>
      ${notes.map((note) => note && html`<li>${note}</li>`)}
    </ul>
  </div>`;
}

function factionTable(
  factionId: string,
  lines: ValuedUnit[],
  currency: Currency,
  plates: PlatesByUnit,
): Markup {
  const rows = lines.map((line) => {
    const { unit, price, minor } = line;
    const amounts = [minor / unit.quantity, minor].map(
      (amount) => (price?.estimate ? 'est. ' : '') + formatMinor(amount, currency),
    );
    return html`<tr>
      ${unitCell(line, plates)}${numberCells(formatCount(unit.quantity), ...amounts)}
    </tr>`;
  });
  return html`<h2>${factionName(factionId)} <small>${formatMinor(worthOf(lines), currency)}</small></h2>
    <table>
      <colgroup>
        <col />
        <col style="width: 7%" />
      </colgroup>
      ${head('Unit', 'Qty', 'List price', 'Value')}${rows}
    </table>`;
}

function unpricedTable(lines: ValuedUnit[], plates: PlatesByUnit): Markup {
  return html`<h2>Unpriced units <small>Not in the total</small></h2>
    <table>
      ${head('Unit', 'Qty')}${lines.map(
        (line) =>
          html`<tr>
            ${unitCell(line, plates)}${numberCells(formatCount(line.unit.quantity))}
          </tr>`,
      )}
    </table>`;
}

function appendix({ plates, timeZone }: Edition): Markup {
  const figures = plates.map(
    ({ number, unit, photo, uri }) =>
      html`<figure>
        <img src="${uri}" alt="" />
        <figcaption>
          <strong>${number}. ${unitName(unit)}</strong
          ><br />${joinFacts(dayLabel(dayOf(photo.takenAt, timeZone)), photo.caption)}
        </figcaption>
      </figure>`,
  );
  return html`<h2 class="new-page">Photo appendix <small>${counted(plates.length, 'photo')}</small></h2>
    <div class="photos">${figures}</div>`;
}

/** The document for an insurer. It does not say where anything is kept. */
export function valuationPdf(valuation: Valuation, edition: Edition): PdfDocument {
  const { currency, lines, minor, unpriced } = valuation;
  const priced = lines.filter(({ price }) => price);
  const plates = groupBy(edition.plates, ({ unit }) => unit.id);
  const figures = tiles([
    { label: 'Total at list price', value: formatMinor(minor, currency), note: currency },
    {
      label: 'Units',
      value: formatCount(copiesIn(lines)),
      note: counted(
        sumBy(lines, ({ unit }) => unit.models),
        'model',
      ),
    },
    { label: 'Photos', value: formatCount(edition.plates.length) },
  ]);
  const parts = [
    figures,
    html`<div class="blanks">
      <small>Owner</small><small>Policy number</small><small>Signature and date</small>
    </div>`,
    method(valuation, edition.missing),
    summary(priced, valuation),
    linesByFaction(priced).map(([id, held]) => factionTable(id, held, currency, plates)),
    unpriced.length > 0 && unpricedTable(unpriced, plates),
    edition.plates.length > 0 && appendix(edition),
  ];
  return {
    kind: 'For insurance',
    title: 'Miniature collection valuation',
    subtitle: `As it stood on ${dayLabel(edition.today)}`,
    body: html`${parts}`,
    pictures: edition.plates.map(({ uri }) => uri),
  };
}
