import type { GameSystem } from '@contract/vocabulary';

import { UnreadableFileError } from '@/lib/files/unreadable';
import { findFaction } from '@/lib/matching/find-faction';

export const ROSTER_FORMAT_LABELS = {
  rosz: 'Roster file',
  ros: 'Roster file',
  'nr-json': 'New Recruit file',
  app40k: 'Official app text',
  appaos: 'Official app text',
  'nr-gw': 'New Recruit text',
  'nr-wtc': 'New Recruit text',
  'nr-wtc-compact': 'New Recruit text',
  'builder-text': 'List builder text',
} as const;
export type RosterFormat = keyof typeof ROSTER_FORMAT_LABELS;

export type RegimentPlace = 'general' | 'leader' | 'follower' | 'renown';

/** Null means that the file does not say. */
export interface RosterUnit {
  /** As the file spells it. */
  name: string;
  models: number | null;
  /** With its enhancements. */
  points: number | null;
  /** In a group that is priced whole, the first member carries the price and the others 0. */
  groupPoints?: number;
  /** The list builder's link ids, then the entry's own. */
  sourceIds?: string[];
  /** The faction of an allied force. */
  faction?: string;
  reinforced?: boolean;
  regiment?: { number: number; place: RegimentPlace };
}

export interface Roster {
  format: RosterFormat;
  system: GameSystem;
  /** In the file's own spelling and language. */
  faction: string | null;
  name: string | null;
  /** The stated total. */
  points: number | null;
  pointsLimit: number | null;
  units: RosterUnit[];
}

export type RosterHeader = Omit<Roster, 'format' | 'system' | 'units'>;

/** The faction in a list builder's catalogue name: "Imperium - Adeptus Astartes - Ultramarines", "Skaven - Library". */
export function factionOfCatalogue(catalogueName: string, system: GameSystem): string | null {
  const parts = catalogueName
    .replace(/ \[legends\]/i, '')
    .split(/ [-–—] /)
    .filter((part) => part !== 'Library');
  return parts.at(system === 'primary' ? -1 : 0) || null;
}

/** "Imperium - Adeptus Astartes - Ultramarines - My list": the most particular faction, and what follows it. */
export function readBreadcrumb(text: string): { faction: string; rest: string } | null {
  const parts = text.split(' - ');
  const first = parts.findIndex((part) => findFaction(part));
  if (first < 0) return null;
  const last = findFaction(parts[first + 1] ?? null) ? first + 1 : first;
  return { faction: parts[last], rest: parts.slice(last + 1).join(' - ') };
}

export function otherGameError(game: string): UnreadableFileError {
  return new UnreadableFileError(
    `This roster is for ${game}. Sprueborn imports Warhammer 40,000 and Age of Sigmar.`,
  );
}
