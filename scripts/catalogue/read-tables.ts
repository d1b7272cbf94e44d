import { parse } from 'papaparse';
import type { z } from 'zod';

import { type Located, TABLE_SCHEMAS, type Tables } from './schemas';

/** Gives the text of a file in data-src. */
export type ReadCsv = (file: string) => string;

export interface Findings {
  faults: string[];
  /** The first cells of the rows that were refused, so that references to them are not reported as well. */
  refusedIds: Set<string>;
}

function readTable(
  file: string,
  csv: string,
  schema: z.ZodObject,
  { faults, refusedIds }: Findings,
): Located[] {
  const columns = Object.keys(schema.shape);
  const [header = [], ...body] = parse<string[]>(csv.trimEnd(), { delimiter: ',' }).data;
  if (header.join() !== columns.join()) {
    faults.push(`${file}:1: the header must be ${columns.join()}`);
  }
  const rows: Located[] = [];
  let line = 2;
  for (const cells of body) {
    const at = `${file}:${line}`;
    line += cells.join().split('\n').length;
    const row = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
    const { data, error } = schema.safeParse(row);
    const problems =
      cells.length === columns.length
        ? (error?.issues ?? []).map(
            ({ path, message }) => `${String(path[0])} "${row[String(path[0])]}": ${message}`,
          )
        : [`has ${cells.length} cells, not ${columns.length}`];
    faults.push(...problems.map((problem) => `${at}: ${problem}`));
    if (problems.length === 0) rows.push({ ...data, at });
    else refusedIds.add(cells[0]);
  }
  return rows;
}

/** The rows whose cells are sound. Every other row adds to `findings`. */
export function readTables(readCsv: ReadCsv, findings: Findings): Tables {
  return Object.fromEntries(
    Object.entries(TABLE_SCHEMAS).map(([name, schema]) => [
      name,
      readTable(`${name}.csv`, readCsv(`${name}.csv`), schema, findings),
    ]),
  ) as Tables;
}
