import { isAppFooter, readApp40k } from './app-40k';
import { readAppAos } from './app-aos';
import { readBuilderText } from './builder-text';
import { readNewRecruitText } from './new-recruit-text';
import type { Roster } from './roster';
import { textLines } from './text-lines';

/** Null if the text is no list that we know. */
export function readRosterText(text: string): Roster | null {
  // Every list prices a unit in brackets. Most spreadsheets do not, and are spared the work.
  if (!/[([]\d/.test(text)) return null;
  const lines = textLines(text);
  // Events ask for New Recruit's header above any list, so the app's own footer decides first.
  const signed = lines.some(isAppFooter) ? readApp40k(lines) : null;
  if (signed?.points) return signed;
  return readBuilderText(lines) ?? readAppAos(lines) ?? readNewRecruitText(lines) ?? readApp40k(lines);
}
