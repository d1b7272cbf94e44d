import fc from 'fast-check';
import { z } from 'zod';

import { RECORD_SCHEMAS } from '@contract/records/schemas';
import type { Fields, RecordType } from '@contract/records/table';

const moment = fc
  .date({ min: new Date('2000'), max: new Date('2040'), noInvalidDate: true })
  .map((date) => date.toISOString());

function textFitting({ format, pattern, minLength = 0, maxLength = 20 }) {
  if (format === 'date-time') return moment;
  if (format === 'date') return moment.map((text) => text.slice(0, 10));
  if (pattern?.startsWith('^')) return fc.stringMatching(new RegExp(pattern));
  const text = fc.string({
    unit: fc.constantFrom(...'aZé 0=+-@"\',;/\\\n🦁'),
    minLength,
    maxLength: Math.min(maxLength, 20),
  });
  return text.filter((value) => !pattern || new RegExp(pattern).test(value));
}

function fitting(schema): fc.Arbitrary<unknown> {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (choices) return fc.oneof(...choices.map(fitting));
  const [min, max] = [Math.max(schema.minimum ?? 0, 0), Math.min(schema.maximum ?? 9999, 9999)];
  const properties = () =>
    schema.properties ??
    Object.fromEntries(
      (schema.propertyNames.enum ?? ['key']).map((key) => [key, schema.additionalProperties]),
    );
  return {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => fc.integer({ min, max }),
    number: () => fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100),
    string: () => textFitting(schema),
    array: () => fc.array(fitting(schema.items), { minLength: schema.minItems ?? 0, maxLength: 3 }),
    object: () =>
      fc.record(Object.fromEntries(Object.entries(properties()).map(([key, part]) => [key, fitting(part)])), {
        noNullPrototype: true,
      }),
  }[schema.type]();
}

/** Any valid record of a type. It follows the schema, so a new field is covered as soon as it is added. */
export function anyFields<T extends RecordType>(type: T) {
  const schema = RECORD_SCHEMAS[type];
  return fitting(z.toJSONSchema(schema)).filter((fields) => schema.safeParse(fields).success) as fc.Arbitrary<
    Fields<T>
  >;
}
