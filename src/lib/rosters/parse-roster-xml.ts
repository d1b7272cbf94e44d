import { INPUT_LIMITS } from '@contract/input-limits';

import {
  checkDepth,
  checkRowCount,
  checkSize,
  HAS_DTD,
  orUnreadable,
  UnreadableFileError,
} from '@/lib/files/unreadable';

import { ENTRIES_A_ROW } from './roster-tree';

const LONGEST_TAG = 100_000;
const DAMAGED = 'Its XML is cut off or damaged. Export the roster again.';
/** Most of a roster's tags hold rules text, which we never read. */
const RULES_TAG = /^<\/?(characteristics?|rules?|description)[\s/>]/;
const SKIPPED: [open: string, close: string][] = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
];

/**
 * The tags alone, as a roster says all that we need in attributes. Limits are checked on the way, because
 * the parser would meet a fault at the end of a large file only after many seconds.
 */
function tagsWithinLimits(xml: string): string {
  const tags: string[] = [];
  let depth = 0;
  let selections = 0;
  let seen = 0;
  for (let start = xml.indexOf('<'), next = 0; start >= 0; start = next) {
    const close = SKIPPED.find(([open]) => xml.startsWith(open, start))?.[1];
    const from = close ? xml.indexOf(close, start + 2) : start + 1;
    if (from < 0) throw new UnreadableFileError(DAMAGED);
    next = xml.indexOf('<', from);
    if (close) continue;
    if (xml[start + 1] === '!') throw new UnreadableFileError(HAS_DTD);

    const tag = /^<(?:[^>"']|"[^"]*"|'[^']*')*>/.exec(
      xml.slice(start, Math.min(next < 0 ? xml.length : next, start + LONGEST_TAG)),
    )?.[0];
    if (!tag) throw new UnreadableFileError(DAMAGED);
    if (tag[1] === '/') depth--;
    else if (!tag.endsWith('/>')) checkDepth(++depth);
    if (/^<selection\b/.test(tag)) selections++;
    checkRowCount(Math.max(selections, ++seen / ENTRIES_A_ROW));
    if (!RULES_TAG.test(tag)) tags.push(tag);
  }
  const kept = tags.join('');
  checkSize(kept.length, 'importBytes');
  return kept;
}

/** The roster element, as the parser gives it. */
export async function parseRosterXml(xml: string): Promise<unknown> {
  const tags = tagsWithinLimits(xml);
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    htmlEntities: true,
    maxNestedTags: INPUT_LIMITS.nestingDepth,
  });
  const { roster }: { roster?: unknown } = orUnreadable(DAMAGED, () => parser.parse(tags, true));
  if (roster === undefined)
    throw new UnreadableFileError('It is XML, but not a roster. Export the list as .rosz or .ros.');
  return roster;
}
