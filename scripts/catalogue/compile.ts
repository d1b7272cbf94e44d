import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkTables } from './check-tables';
import { packTables, tablePath } from './pack-tables';
import { type Findings, type ReadCsv, readTables } from './read-tables';
import type { Tables } from './schemas';

export function readSource(file: string): string {
  return readFileSync(join('data-src', file), 'utf8');
}

/** Users' records point at these ids, so one that has been built must stay. */
function checkNoIdVanished(tables: Tables, { faults, refusedIds }: Findings): void {
  for (const name of ['factions', 'units', 'boxes', 'paints'] as const) {
    const path = tablePath(name);
    if (!existsSync(path)) continue;
    const built: { rows: [id: string][] } = JSON.parse(readFileSync(path, 'utf8'));
    const ids = new Set([...refusedIds, ...tables[name].map(({ id }) => id)]);
    for (const [id] of built.rows) {
      if (!ids.has(id)) faults.push(`${name}.csv:1: "${id}" is gone, and ids never change or vanish`);
    }
  }
}

/** Every fault in the CSV files or, when there is none, the text of each generated file. */
export function compileCatalogue(readCsv: ReadCsv): { faults: string[]; files: Record<string, string> } {
  const findings: Findings = { faults: [], refusedIds: new Set() };
  const tables = readTables(readCsv, findings);
  checkTables(tables, findings);
  checkNoIdVanished(tables, findings);
  return { faults: findings.faults, files: findings.faults.length === 0 ? packTables(tables) : {} };
}
