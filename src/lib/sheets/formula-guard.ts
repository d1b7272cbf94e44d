/** A spreadsheet would run such a cell, so our CSV puts an apostrophe before it. */
export const FORMULA_START = /^['\s]*[=+\-@\t\r]/;

/** Takes off that apostrophe, and the ="…" that Excel users put round text. */
export function unguarded(cell: string): string {
  if (cell.startsWith('="') && cell.endsWith('"')) return cell.slice(2, -1);
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
