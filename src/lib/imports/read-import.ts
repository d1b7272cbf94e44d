import { INPUT_LIMITS } from '@contract/input-limits';
import { RECORD_TABLE, RECORD_TYPES } from '@contract/records/table';

import { type Backup, isBackup, readBackup, startsLikeBackup } from '@/lib/backup/format';
import { type Pictures, readPhotoArchive, RECORDS_ENTRY } from '@/lib/backup/photo-archive';
import { decodeLeniently, decodeText } from '@/lib/files/decode-text';
import type { ReadableFile } from '@/lib/files/file';
import { parseJson } from '@/lib/files/parse-json';
import { checkSize, UnreadableFileError } from '@/lib/files/unreadable';
import { isZip, unzipWithinLimit } from '@/lib/files/unzip';
import { parseRosterXml } from '@/lib/rosters/parse-roster-xml';
import { readRosterText } from '@/lib/rosters/read-roster-text';
import { readRosterTree } from '@/lib/rosters/read-roster-tree';
import type { Roster } from '@/lib/rosters/roster';
import { type Sheet, sheetsOf } from '@/lib/sheets/sheet';
import { hasClearHeader, readDelimited } from '@/lib/sheets/table';
import { isWorkbook, readWorkbook } from '@/lib/sheets/workbook';

export type Reading =
  | { kind: 'roster'; roster: Roster }
  | { kind: 'sheet'; sheets: Sheet[] }
  /** `pictures` is null in a backup that was made without them. */
  | { kind: 'backup'; backup: Backup; pictures: Pictures | null };

const HEAD_BYTES = 512;

function rosterReading(roster: Roster): Reading {
  if (roster.units.length === 0) throw new UnreadableFileError('This roster has no units.');
  return { kind: 'roster', roster };
}

function readJson(text: string): Reading {
  const json = parseJson(text);
  if (isBackup(json)) return { kind: 'backup', backup: readBackup(json), pictures: null };
  if (typeof json === 'object' && json !== null) {
    if ('roster' in json) return rosterReading(readRosterTree(json.roster, 'nr-json'));
    if (RECORD_TYPES.some((type) => RECORD_TABLE[type].plural in json)) {
      throw new UnreadableFileError(
        'It looks like a JSON export, which is for other programs. To restore, choose a backup.',
      );
    }
  }
  throw new UnreadableFileError('It is JSON, but not a New Recruit roster or a Sprueborn backup.');
}

function readPlainText(text: string): Reading {
  // Zipping a sheet does not lift its limit.
  checkSize(text.length, 'importBytes');
  const roster = hasClearHeader(text) ? null : readRosterText(text);
  return roster ? rosterReading(roster) : { kind: 'sheet', sheets: sheetsOf([readDelimited(text)]) };
}

async function readText(given: string, wasZipped: boolean = false): Promise<Reading> {
  // Chat apps put a code fence round what is copied from them.
  const text = given.replace(/^```\w*$/gm, '');
  const start = text.trimStart().slice(0, HEAD_BYTES);
  if (!start) throw new UnreadableFileError('It is empty.');
  if (/^(\{\s*["}]|\[\s*[[\]{"])/.test(start)) return readJson(text);
  if (!/^<([?!]|(roster|html|catalogue|gameSystem|svg)\b)/i.test(start)) return readPlainText(text);
  if (/<(!doctype html|html)/i.test(start)) {
    throw new UnreadableFileError(
      'It is a web page, such as a roster’s printout. Export the list as .rosz, .json or text.',
    );
  }
  return rosterReading(readRosterTree(await parseRosterXml(text), wasZipped ? 'rosz' : 'ros'));
}

async function readZipped(bytes: Uint8Array): Promise<Reading> {
  const entries = unzipWithinLimit(bytes);
  if (isWorkbook(entries)) return { kind: 'sheet', sheets: sheetsOf(await readWorkbook(entries)) };
  const files = Object.values(entries);
  const wanted =
    files.length === 1
      ? files
      : files.filter((file) => decodeLeniently(file.subarray(0, HEAD_BYTES)).includes('<roster'));
  if (wanted.length > 1)
    throw new UnreadableFileError('It is a zip archive of several rosters. Unpack it and import each.');
  if (wanted.length === 0) {
    throw new UnreadableFileError(
      'It is a zip archive with no roster in it. Save a spreadsheet as .xlsx or “CSV UTF-8”.',
    );
  }
  return readText(decodeText(wanted[0]), true);
}

/** Recognises a file by its content, never its name. Rejects with `UnreadableFileError`. */
export async function readImport(file: ReadableFile): Promise<Reading> {
  const head = await file.read(0, HEAD_BYTES);
  const headText = decodeLeniently(head);
  if (isZip(head)) {
    // Any other zip is for fflate to judge.
    const reading = readPhotoArchive(file);
    const archive = await (headText.includes(RECORDS_ENTRY) ? reading : reading.catch(() => null));
    if (archive) return { kind: 'backup', ...archive };
  }
  checkSize(file.size, startsLikeBackup(headText) ? 'backupJsonBytes' : 'importBytes');
  if (!isZip(head) && /\0|^%PDF/.test(headText)) {
    throw new UnreadableFileError(
      'It is not UTF-8 text, a .rosz roster or an .xlsx workbook. Save a spreadsheet as .xlsx or “CSV UTF-8”.',
    );
  }
  const bytes = await file.read(0, file.size);
  return isZip(head) ? readZipped(bytes) : readText(decodeText(bytes));
}

export async function readPasted(text: string): Promise<Reading> {
  checkSize(new TextEncoder().encode(text.slice(0, INPUT_LIMITS.pastedBytes + 1)).length, 'pastedBytes');
  return readText(text);
}
