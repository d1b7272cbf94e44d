import { tidy } from './tidy';

const LENGTH = 80;

/** The opening of a long note, on one line, for a row. */
export function excerpt(text: string): string {
  const letters = Array.from(tidy(text.trimStart().slice(0, 4 * LENGTH)));
  return letters.length > LENGTH ? `${letters.slice(0, LENGTH).join('').trimEnd()}…` : letters.join('');
}
