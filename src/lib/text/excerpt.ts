import { tidy } from './tidy';

const LENGTH = 80;

/** The opening of a long note, on one line, for a row. */
export function excerpt(text: string, length: number = LENGTH): string {
  const letters = Array.from(tidy(text.trimStart().slice(0, 4 * length)));
  return letters.length > length ? `${letters.slice(0, length).join('').trimEnd()}…` : letters.join('');
}
