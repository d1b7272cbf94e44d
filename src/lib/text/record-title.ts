const TITLE_FIELDS = ['customName', 'name', 'title', 'month', 'note', 'date'];

/** The first of these fields that holds some text. */
export function firstText(values: Record<string, unknown>, fields: readonly string[]): string | undefined {
  return fields
    .map((field) => values[field])
    .find((value): value is string => typeof value === 'string' && value !== '');
}

/** What to call a record of any type, even one that only a newer app knows. */
export function recordTitle(values: Record<string, unknown>): string | undefined {
  return firstText(values, TITLE_FIELDS);
}
