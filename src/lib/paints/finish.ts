import type { PaintFinish } from '@contract/records/paints';

import { memoise } from '@/lib/lists/memoise';

import type { Paint } from './paint';

export const FINISH_LABELS: Record<PaintFinish, string> = {
  opaque: 'Opaque',
  metallic: 'Metallic',
  wash: 'Wash',
  contrast: 'Contrast',
  ink: 'Ink or glaze',
  effect: 'Texture or effect',
  primer: 'Primer or spray',
  medium: 'Medium or varnish',
};

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(${patterns.join('|')})\\b`, 'i');
}

const METALS =
  'gold|silver|steel|bronze|brass|copper|iron|tin|chrome|alumini?um|platinum|pewter|magnesium|mithril|chainmail|alloy|metal';

/** Metallics in mixed ranges whose names do not end in a metal. */
const KNOWN_METALLICS = [
  'leadbelcher|ironbreaker|iron warriors|retributor armour|screaming bell|brass scorpion|necron compound|sigmarite|golden griffon|tin bitz|brass balls|golden armour|glittering loot',
  'mythril blade|plate armour|bronze badge|copper pipe|silver dragon|bullet metal case',
];

/** The first rule that the range or the name meets gives the finish. */
const RULES: readonly { finish: PaintFinish; range: RegExp; name?: RegExp }[] = [
  {
    finish: 'medium',
    range: anyOf('auxiliary', 'mediums?', 'varnish(es)?'),
    name: anyOf(
      'varnish|thinner|retarder|sealer|improver|additive|cleaner|ardcoat|stormshield|medium xpress',
      '(contrast|crackle|glaze|gloss|lahmian|matte?|metal|metallic|mixing|pearl|speedpaint|textile|wash) medium',
    ),
  },
  {
    finish: 'primer',
    range: anyOf('primers?|undercoat(ing)?|sprays?|surface|hobby paint'),
    name: anyOf('^primer|primer$'),
  },
  {
    // "Shade" in a name is mostly the darkest of three opaque paints, so it counts only as a range.
    finish: 'wash',
    range: anyOf('wash(es)?|shades?|tone$'),
    name: anyOf(
      'wash(es)?|shader|nuln oil|earthshade|fleshshade',
      '^(blue|dark|green|light|purple|red|soft|strong) tone$',
    ),
  },
  { finish: 'contrast', range: anyOf('dipping') },
  {
    finish: 'ink',
    range: anyOf('inks?|inktensity|glazes?|glazing|transparent'),
    name: anyOf('ink|glaze|transparent|^candy|clear(?! doped)'),
  },
  {
    // A metal that is not the last word is mostly a hue: Steel Legion Drab, Gold Brown.
    finish: 'metallic',
    range: anyOf('metals?|metallics?|liquid gold|turbo dork'),
    name: anyOf('metallic|gunmetal', ...KNOWN_METALLICS, `(${METALS})(?=( light| shade)?[^a-z]*$)`),
  },
  {
    finish: 'contrast',
    range: anyOf('contrast|speed ?paints?|xpress|instant'),
    name: anyOf('contrast|speed ?paint'),
  },
  {
    finish: 'effect',
    range: anyOf('technical|textures?|effects?|(special|weathering) fx|soil works|brushscape'),
  },
];

const rangeRuleOf = memoise((range: string) => RULES.find((rule) => rule.range.test(range)), String);

/** A paint is opaque unless its owner, its range or its name says otherwise. */
export function finishOf({
  finish,
  range,
  name,
}: Pick<Paint, 'range' | 'name'> & Partial<Paint>): PaintFinish {
  if (finish) return finish;
  const byRange = rangeRuleOf(range);
  return RULES.find((rule) => rule === byRange || rule.name?.test(name))?.finish ?? 'opaque';
}
