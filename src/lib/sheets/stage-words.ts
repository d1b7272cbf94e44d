import { type Status, STATUSES, type Tag, TAGS } from '@contract/vocabulary';

import { foldName } from '@/lib/search/fold-name';

// "Based" is nearly finished, not base-coated; either way the model is still on the painting table.
const STAGE_WORDS: Record<Status, string> = {
  wishlist: 'wishlist|wish|want|wanted|to buy|planned|not owned|à acheter|wunschliste',
  unbuilt:
    'unbuilt|unassembled|not built|not assembled|not started|sprue|sprues|on sprue|on sprues|new on sprue|nos|nib|new in box|in box|boxed|sealed|new|backlog|pile of shame|to build|building|partly built|partially built|half built|sur grappe|non monté|im gussrahmen|ungebaut',
  built:
    'built|assembled|magnetised|magnetized|magnetising|magnetizing|unpainted|not painted|unprimed|grey|gray|bare plastic|monté|assemblé|gebaut',
  primed: 'primed|sprayed|undercoated|undercoat|zenithal|sous-couché|grundiert',
  painting:
    'painting|in progress|wip|started|base coated|base coat|partly painted|partially painted|half painted|shaded|washed|layered|highlighted|detailed|needs basing|based|en cours|in arbeit',
  finished:
    'finished|painted|fully painted|done|complete|completed|battle ready|parade ready|table ready|tabletop|tabletop ready|varnished|peint|terminé|bemalt|fertig',
};

export function stageKey(word: string): string {
  return foldName(word).replaceAll(' ', '') || word;
}

const BY_WORD = new Map(
  STATUSES.flatMap((status) =>
    STAGE_WORDS[status].split('|').map((word) => [stageKey(word), status] as const),
  ),
);

/** Also reads "3 - Primed", "Primed (black)" and, as its furthest stage, "Built & primed". */
export function guessStatus(cell: string): Status | null {
  const named = cell
    .replace(/\((black|white|gr[ae]y|zenithal)\)/i, '')
    .split(/ and |[&+,]/i)
    .map((word) => BY_WORD.get(stageKey(word).replace(/^\d+/, '')));
  // "5 built, 5 painted" is no one stage.
  if (named.includes(undefined) || (named.length > 1 && /\d/.test(cell)) || /\d ?[%/]/.test(cell))
    return null;
  return STATUSES.findLast((status) => named.includes(status)) ?? null;
}

const TAG_WORDS: Record<Tag, RegExp> = {
  kitbashed: /kit ?bash|convert|conversion/i,
  magnetized: /magnet/i,
  printed: /print/i,
};

export function tagsIn(text: string): Tag[] {
  const at = (tag: Tag): number => text.search(TAG_WORDS[tag]);
  return TAGS.filter((tag) => at(tag) >= 0).sort((a, b) => at(a) - at(b));
}
