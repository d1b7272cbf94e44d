import { sumBy } from '@/lib/lists/sum-by';
import { findFaction, findSystem } from '@/lib/matching/find-faction';
import { fitName } from '@/lib/text/tidy';

import { countOf } from './count-models';
import { otherGameError, readBreadcrumb, type Roster, type RosterUnit } from './roster';
import { FIGURE, type PricedText, readFigure, splitBlocks, type TextLine } from './text-lines';

// The plain text that New Recruit and BattleScribe share by default, with every cost in square brackets:
//
//   Xenos - Orks - Mob - [500 pts]        ++ Army Roster (Xenos - Orks) [500pts] ++
//   ## Battleline [85 pts]                + Troops +
//   Boyz [85 pts]:                        Boyz [5 PL, 85pts]
//   • 9x Boy: Choppa                      . 9x Boy: 9x Choppa

const COSTS = /\[[^[\]]{0,60}pts[^[\]]{0,60}\]/;
const POINTS = new RegExp(String.raw`[[ ]${FIGURE} ?pts`);
const HEADING = /^[#+]/;
const SETTING = /:|^\.|^(\w+ lore|battle formation)$/i;

function readCosted({ text, bullet }: TextLine): PricedText | null {
  const costs = bullet ? null : COSTS.exec(text);
  const points = costs && POINTS.exec(costs[0]);
  return points && { name: text.slice(0, costs.index).trim(), points: readFigure(points[1]) };
}

/** BattleScribe's dotted lines mix models with option groups, so only bullets are counted. */
function modelsIn(lines: readonly TextLine[]): number | null {
  const counted = lines.filter((line) => line.bullet && countOf(line));
  return sumBy(counted, (line) => (line.indent <= counted[0].indent ? countOf(line) : 0)) || null;
}

function inBrackets({ name }: PricedText): string {
  return /\(([^()]*)\)$/.exec(name)?.[1] ?? '';
}

/** Null if the text is something else. */
export function readBuilderText(lines: readonly TextLine[]): Roster | null {
  const blocks = splitBlocks(lines, (line) => {
    const costed = readCosted(line);
    return costed && { ...costed, line };
  });
  const heads = blocks.map(({ head }) => head);
  const title = heads.find(({ name }) => name.endsWith(' -'));
  const banners = heads.filter(({ name }) => name.startsWith('++'));
  if (!title && banners.length === 0) return null;

  const labels = title ? [title.name.slice(0, -2)] : banners.map(inBrackets);
  const army = labels.flatMap((label) => readBreadcrumb(label) ?? []).at(0);
  const system = findFaction(army?.faction ?? null)?.system ?? findSystem(labels[0]);
  if (!system) throw otherGameError(`another game or an unknown faction: “${fitName(labels[0])}”`);

  const units = blocks
    .filter(({ head }) => head !== title && head.name && !HEADING.test(head.name) && !SETTING.test(head.name))
    .map(({ head: { name, points, line }, lines: below }): RosterUnit => {
      if (system === 'primary') return { name, points, models: modelsIn(below) };
      const reinforced = [line, ...below].some(({ text }) => /\bReinforced\b/.test(text));
      return { name, points, models: null, reinforced };
    });
  const total = title ?? banners.find(({ name }) => name.endsWith('Total:')) ?? banners[0];
  return {
    format: 'builder-text',
    system,
    faction: army?.faction ?? null,
    name: (title ? army?.rest : /^\+\+\+ (.*) \(/.exec(banners[0].name)?.[1]) || null,
    points: total.points,
    pointsLimit: null,
    units,
  };
}
