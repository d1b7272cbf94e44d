import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { UnreadableFileError } from '@/lib/files/unreadable';

import { inspect, workbook } from '../../../test/support/imports';
import { readImport, readPasted } from './read-import';

const FOLDER = 'test/fixtures/imports';
const EXPECTED = '.expected.json';
const MB = 2 ** 20;
const fixture = (name: string) => new Uint8Array(readFileSync(`${FOLDER}/${name}`));
const ROS = readFileSync(`${FOLDER}/force-inside-force.ros`, 'utf8');
const BOOK = workbook({
  Pile: [
    ['Unit', 'Models'],
    ['Boyz', 10],
  ],
});
const withSheet = (xml: string) => zipSync({ ...unzipSync(BOOK), 'xl/worksheets/sheet1.xml': strToU8(xml) });

/** Rewrites the unpacked size that the directory declares for the last entry. */
function declaring(zip: Uint8Array, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('faults that other importers have', () => {
  it.each(readdirSync(FOLDER).filter((name) => name.endsWith(EXPECTED)))('%s', async (name) => {
    // Null means that the file does not say.
    const expected = JSON.parse(readFileSync(`${FOLDER}/${name}`, 'utf8'), (_, value) => value ?? undefined);
    const reading = inspect(fixture(name.replace(EXPECTED, '')));
    await (expected.error
      ? expect(reading).rejects.toThrow(expected.error)
      : expect(reading).resolves.toMatchObject(expected));
  });

  it('finds the roster in a zip whatever else is there, and decodes its entities', async () => {
    const roster = strToU8(ROS.replace('Shrine escort', 'Saint&#39;s &amp; sinners > all'));
    const zip = zipSync({
      '__MACOSX/._x': strToU8('junk'),
      'notes.txt': strToU8('hello'),
      'lists/x': roster,
    });
    expect(await inspect(zip)).toMatchObject({ format: 'rosz', name: "Saint's & sinners > all" });
  });
});

it('reads a valid file whose own text holds a replacement character', async () => {
  expect((await inspect(ROS.replace('Bolt pistol', 'Bolt \uFFFD pistol'))).units).toHaveLength(3);
});

describe('a refusal names its cause', () => {
  it.each<[string, () => string | Uint8Array]>([
    ['empty', () => ' \n'],
    ['XML is cut off', () => ROS.slice(0, -40)],
    ['JSON is cut off', () => '{"roster":{"name":'],
    ['zip archive that is cut off', () => fixture('upgrade-points-once.rosz').slice(0, 500)],
    ['not a New Recruit roster', () => '{"hello":1}'],
    ['damaged at “roster.forces.0', () => '{"roster":{"forces":[7]}}'],
    ['no units', () => '{"roster":{"gameSystemName":"Age of Sigmar"}}'],
    ['older text encoding', () => Buffer.from('Unit\nKhârn the Betrayer', 'latin1')],
    ['not UTF-8 text', () => new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
    ['Row 2 has a stray quotation mark', () => 'Unit,Models\n"Boyz,10\nNobz,5'],
    ['not a roster, a spreadsheet or a backup', () => 'Dear diary,\ntoday I primed nothing.'],
    ['DTD', () => ROS.replace('<roster', '<!DOCTYPE roster [<!ENTITY a "b">]><roster')],
    ['64 levels', () => `<roster>${'<a>'.repeat(64)}${'</a>'.repeat(64)}</roster>`],
    ['64 levels', () => `{"roster":${'['.repeat(64)}${']'.repeat(64)}}`],
    ['50,000 rows', () => `Unit,Models\n${'Boyz,10\n'.repeat(50_001)}`],
    [
      '50,000 rows',
      () =>
        withSheet(
          `<worksheet><sheetData>${'<row><c><v>1</v></c></row>'.repeat(60_000)}</sheetData></worksheet>`,
        ),
    ],
    [
      'million filled cells',
      () => withSheet(`<worksheet><row>${'<v>1</v>'.repeat(1_000_001)}</row></worksheet>`),
    ],
    ['10 MB', () => zipSync({ 'a.csv': strToU8(','.repeat(10 * MB + 1)) }, { level: 1 })],
    ['50 MB', () => declaring(zipSync({ 'a.ros': [new Uint8Array(60_000), { level: 0 }] }), 51 * MB)],
    ['cut off', () => declaring(zipSync({ 'a.ros': strToU8(ROS) }), 900)],
  ])('%s', async (cause, make) => {
    await expect(inspect(make())).rejects.toThrow(new RegExp(`^Could not read this file\\. .*${cause}`));
  });

  it('refuses a large file or paste without reading it', async () => {
    const read = async (start: number, end: number) =>
      end - start > 1024 ? expect.unreachable() : strToU8('Unit,Models');
    await expect(readImport({ name: 'big.csv', size: 10 * MB + 1, read })).rejects.toThrow('10 MB');
    await expect(readPasted('é'.repeat(MB / 2 + 1))).rejects.toThrow('1 MB');
  });
});

describe('any input is read or refused', () => {
  const readsOrRefuses = (content: string | Uint8Array) =>
    inspect(content).then(
      ({ units }) =>
        units.forEach(({ models }) =>
          expect(models === null || (Number.isInteger(models) && models > 0)).toBe(true),
        ),
      (error) => void expect(error).toBeInstanceOf(UnreadableFileError),
    );
  const samples = [
    BOOK,
    ...readdirSync(FOLDER)
      .filter((name) => !name.endsWith(EXPECTED))
      .map(fixture),
  ];
  const options = { seed: 4, numRuns: 400 };

  it('with bytes changed', async () => {
    const changes = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...samples), changes, (sample, edits) => {
        const bytes = sample.slice();
        for (const [at, byte] of edits) bytes[at % bytes.length] = byte;
        return readsOrRefuses(bytes);
      }),
      options,
    );
  });

  it('with the lines of every format shuffled together', async () => {
    const texts = readdirSync(FOLDER)
      .filter((name) => /\.(txt|csv)$/.test(name))
      .flatMap((name) => readFileSync(`${FOLDER}/${name}`, 'utf8').split('\n'));
    const line = fc.oneof(
      {
        weight: 5,
        arbitrary: fc.constantFrom(
          ...texts,
          '+ FACTION KEYWORD: Orks',
          '0x Boyz (0 pts): x',
          '◦ 2x',
          'Orks - [0 pts]',
          '++ () [9pts] ++',
          'Boyz [85 pts]:',
        ),
      },
      fc.string({ unit: 'grapheme' }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(line, { maxLength: 40, size: 'max' }), (lines) =>
        readsOrRefuses(lines.join('\n')),
      ),
      options,
    );
  });

  it('with any JSON in a roster’s fields', async () => {
    const part = fc.dictionary(
      fc.constantFrom('name', 'number', 'costs', 'selections', 'profiles', 'entryId'),
      fc.jsonValue({ maxDepth: 2 }),
    );
    await fc.assert(
      fc.asyncProperty(part, (selection) =>
        readsOrRefuses(
          JSON.stringify({
            roster: {
              gameSystemName: '40k',
              forces: [{ selections: [{ name: 'Boyz', type: 'unit', ...selection }] }],
            },
          }),
        ),
      ),
      options,
    );
  });
});
