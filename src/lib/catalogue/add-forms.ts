import { z } from 'zod';

import { INPUT_LIMITS } from '@contract/input-limits';
import { currencySchema, daySchema, nameSchema } from '@contract/records/field-schemas';
import { type Currency, ROLES, SPEND_SOURCES, type Status, STATUSES } from '@contract/vocabulary';

import type { CatalogBox } from '@/data/types';
import { wholeNumberField } from '@/lib/forms/whole-number-field';
import { optionalAmountField } from '@/lib/money/amount-field';

import { readBarcode } from './barcodes';
import type { BoxItem } from './box-contents';
import { buildsOf, type UnitCatalogue } from './catalogue';
import { factionById, rolesOf } from './factions';

/** How something joins the collection. What goes on the wishlist has not been paid for. */
const arrivalSchema = z
  .object({
    status: z.enum(STATUSES),
    /** Undefined until the user chooses. */
    acquiredOn: daySchema.nullish(),
    price: z.string(),
    currency: currencySchema,
    logSpending: z.boolean(),
    source: z.enum(SPEND_SOURCES).nullable(),
  })
  .transform(({ status, acquiredOn, price, ...purchase }, context) => {
    const { data: amount, error } = optionalAmountField(purchase.currency).safeParse(
      status === 'wishlist' ? '' : price,
    );
    if (!error) return { status, acquiredOn, purchase: amount === null ? null : { ...purchase, amount } };
    context.addIssue(error.issues[0].message);
    return z.NEVER;
  });
export type ArrivalValues = z.input<typeof arrivalSchema>;

export function blankArrival(status: Status, currency: Currency): ArrivalValues {
  return { status, price: '', currency, logSpending: false, source: null };
}

const modelsField = wholeNumberField(1, INPUT_LIMITS.quantity);

export const addUnitFormSchema = z.object({
  models: modelsField,
  subFactionId: z.string().nullable(),
  arrival: arrivalSchema,
});

export const ownUnitFormSchema = z
  .object({
    name: z.string().trim().pipe(nameSchema),
    factionId: z.string().refine(factionById, 'Choose a faction'),
    role: z.enum(ROLES),
    models: modelsField,
    arrival: arrivalSchema,
  })
  .transform((unit, context) => {
    const system = factionById(unit.factionId)?.system;
    if (system && rolesOf(system).includes(unit.role)) return { ...unit, system };
    context.addIssue({ code: 'custom', path: ['role'], message: 'Choose a role' });
    return z.NEVER;
  });

/** A line of a box as the user may correct it. No models leaves it out; no half puts it in both. */
const lineSchema = z.object({
  unitId: z.string(),
  builds: z.array(z.string()),
  models: z.int(),
  half: z.string().nullable(),
});
export type EditedLine = z.infer<typeof lineSchema>;

export const BOTH_HALVES = 'both';

export function isInHalf(line: EditedLine, half: string): boolean {
  return half === BOTH_HALVES || line.half === null || line.half === half;
}

function chosenLines(lines: EditedLine[], half: string): EditedLine[] {
  return lines.filter((line) => line.models > 0 && isInHalf(line, half));
}

/** A box's lines. Where the same sprues serve several factions, each is built for `factionId`. */
export function editableLines(
  box: CatalogBox,
  catalogue: UnitCatalogue,
  factionId?: string | null,
): EditedLine[] {
  return box.lines.map((line) => {
    const builds = buildsOf(line);
    const unitId = builds.find((id) => catalogue.unit(id)?.factionId === factionId) ?? line.unitId;
    return { unitId, builds, models: line.models, half: line.half };
  });
}

export function chosenItems(lines: EditedLine[], half: string, catalogue: UnitCatalogue): BoxItem[] {
  return chosenLines(lines, half).flatMap(({ unitId, models }) => {
    const unit = catalogue.unit(unitId);
    return unit ? { unit, models } : [];
  });
}

export const boxFormSchema = z
  .object({ half: z.string(), lines: z.array(lineSchema), remember: z.boolean(), arrival: arrivalSchema })
  .refine(({ lines, half }) => chosenLines(lines, half).length > 0, {
    path: ['lines'],
    message: 'Keep at least one model',
  });

export const typedCodeSchema = z.object({
  code: z.string().transform(readBarcode).pipe(z.string('That is not a whole barcode. Check all 13 digits.')),
});
