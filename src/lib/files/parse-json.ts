import { checkDepth, orUnreadable, UnreadableFileError } from './unreadable';

// A 50 MB backup has about a third of this. Twenty megabytes of "{}," would exhaust a phone's memory.
const MOST_CONTAINERS = 3_000_000;

function checkNesting(text: string): void {
  let depth = 0;
  let containers = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const sign = text[at];
    if (inString) {
      if (sign === '\\') at++;
      else if (sign === '"') inString = false;
    } else if (sign === '"') inString = true;
    else if (sign === '}' || sign === ']') depth--;
    else if (sign === '{' || sign === '[') {
      checkDepth(++depth);
      if (++containers > MOST_CONTAINERS)
        throw new UnreadableFileError('It has more entries than any roster or backup.');
    }
  }
}

export function parseJson(text: string): unknown {
  checkNesting(text);
  return orUnreadable('Its JSON is cut off or damaged. Export it again.', () => JSON.parse(text));
}
