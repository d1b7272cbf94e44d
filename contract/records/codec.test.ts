import { expect, test } from 'vitest';

import { readFields, writeFields } from './codec';
import { RECORD_SCHEMAS } from './schemas';
import { RECORD_TABLE, RECORD_TYPES } from './table';

const OPTIONAL_FIELDS = RECORD_TYPES.flatMap((type) =>
  Object.entries(RECORD_TABLE[type].defaults).flatMap(([name, value]) =>
    value === null ? { type, name } : [],
  ),
);

test.each(OPTIONAL_FIELDS)('$type reads $name only as the kind that its schema takes', ({ type, name }) => {
  const isReadable = (value: unknown) => {
    try {
      return readFields(type, writeFields(type, 'id', undefined, { [name]: value }, 1))[name] === value;
    } catch {
      return false;
    }
  };
  const isNumber = RECORD_SCHEMAS[type].shape[name].safeParse(1).success;
  expect([null, 1, 'text', {}].map(isReadable)).toEqual([true, isNumber, !isNumber, false]);
});
