/** PostgreSQL's text and jsonb hold neither NUL nor half a surrogate pair. Users' text may have both. */
export function storableText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}
