import { expect, test } from 'vitest';

import { mergeEnvelopes } from '../envelope';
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

test("a merge keeps an army's system and faction together, though they were first stored apart", () => {
  const stored = { type: 'army', id: 'id', cells: { system: [1, 'primary'], factionId: [1, 'necrons'] } };
  expect(readFields('army', stored).factionId).toBe('necrons');

  const here = writeFields('army', 'id', stored, { system: 'secondary', factionId: 'skaven' }, 2);
  const there = writeFields('army', 'id', stored, { factionId: 'orks' }, 3);
  expect(readFields('army', here)).toMatchObject({ system: 'secondary', factionId: 'skaven' });
  expect(readFields('army', mergeEnvelopes(here, there))).toMatchObject({
    system: 'primary',
    factionId: 'orks',
  });
});
