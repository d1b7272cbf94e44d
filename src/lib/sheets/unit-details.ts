import { INPUT_LIMITS } from '@contract/input-limits';
import { amountIn } from '@contract/money';
import type { Patch } from '@contract/records/codec';
import type { Currency } from '@contract/vocabulary';

import { parseAmount } from '@/lib/money/parse-amount';
import { counted } from '@/lib/text/counted';
import { fitName, fitText } from '@/lib/text/tidy';

import { readCount, readDay, readTick } from './cell-values';
import { type Column, columnLabel } from './columns';
import { readFinishes } from './finish-list';
import type { Conventions } from './questions';
import { tagsIn } from './stage-words';
import type { UnitRow } from './unit-rows';

export interface UnitDetails {
  fields: Patch<'ownedUnit'>;
  /** The cells that could not be read. The row is imported without them. */
  warnings: string[];
}

/** The currency of a code or sign, as in a Currency cell or the header "Price (£)". */
export function currencyNamed(sign: string, usual: Currency): Currency | null {
  const parsed = parseAmount(`${sign} 1`, usual);
  return parsed.ok ? parsed.currency : null;
}

/** What a row says of a unit besides which it is, its size and its progress. */
export function readDetails(
  { cell, notes }: UnitRow,
  conventions: Conventions,
  usual: Currency,
): UnitDetails {
  const warnings: string[] = [];
  function value<T>(column: Column, read: (text: string) => T | null): T | undefined {
    const text = cell(column);
    const result = text ? read(text) : undefined;
    if (result === null)
      warnings.push(`${columnLabel(column)} “${fitName(text)}” is not understood and is left out`);
    return result ?? undefined;
  }

  const stated = value('currency', (text) => currencyNamed(text, usual)) ?? usual;
  const readPrice = (text: string): { amount: number; currency: Currency } | null => {
    const plain = parseAmount(text, stated);
    const parsed = plain.ok ? plain : parseAmount(text, stated, conventions.decimalMark);
    return parsed.ok ? parsed : null;
  };
  // An amount in a currency that we do not keep must not pass for one in the user's own.
  const [paid, list] =
    warnings.length > 0 ? [] : [value('pricePaid', readPrice), value('listPrice', readPrice)];
  const currency = paid?.currency ?? list?.currency ?? stated;
  const { noteLength } = INPUT_LIMITS;
  if (notes.length > noteLength) warnings.push(`Its notes are cut to ${counted(noteLength, 'character')}`);

  const fields: Patch<'ownedUnit'> = {
    currency,
    pricePaid: paid?.amount,
    listPrice: list && amountIn(currency, list.amount, list.currency),
    acquiredOn: value('acquiredOn', (text) => readDay(text, conventions.dateOrder)) ?? null,
    finishes: value('finishes', readFinishes),
    tags: tagsIn(`${cell('tags')} ${cell('status')}`),
    effort: value('effort', (text) => (/^[1-5]([.,]0+)?$/.test(text) ? readCount(text) : null)),
    location: cell('location') || undefined,
    notes: fitText(notes, noteLength) || undefined,
    customName: cell('customName') || undefined,
    boxId: cell('boxId') || undefined,
  };
  const legacy = value('legacy', readTick);
  return { fields: legacy === undefined ? fields : { ...fields, legacy }, warnings };
}
