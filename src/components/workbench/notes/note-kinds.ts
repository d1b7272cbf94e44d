import type { NoteKind } from '@contract/vocabulary';

import type { GlyphName } from '@/theme/glyphs';

interface NoteKindLook {
  label: string;
  /** Heads its card in the list. */
  title: string;
  icon: GlyphName;
  prompt: string;
  checklist: string;
  links: 'unit' | 'army';
  /** What its date means, if it has one. */
  date?: string;
}

export const NOTE_LOOKS: Record<NoteKind, NoteKindLook> = {
  commission: {
    label: 'Commission',
    title: 'Commissions',
    icon: 'spending',
    prompt: 'The brief: scheme, standard and basing.',
    checklist: 'Milestones',
    links: 'unit',
    date: 'Due date',
  },
  magnet: {
    label: 'Magnet loadout',
    title: 'Magnet loadouts',
    icon: 'magnet',
    prompt: 'Magnet sizes, polarity and where the spare parts are kept.',
    checklist: 'Magnetized parts',
    links: 'unit',
  },
  tournament: {
    label: 'Tournament',
    title: 'Tournament checklists',
    icon: 'trophy-outline',
    prompt: 'Venue, points limit and when lists are due.',
    checklist: 'Checklist',
    links: 'army',
    date: 'Event date',
  },
  campaign: {
    label: 'Campaign',
    title: 'Campaign notes',
    icon: 'role-battleline',
    prompt: 'Battles, honours, scars and grudges.',
    checklist: 'Objectives',
    links: 'army',
  },
};
