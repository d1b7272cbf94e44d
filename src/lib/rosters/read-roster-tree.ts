import type { GameSystem } from '@contract/vocabulary';

import { sumBy } from '@/lib/lists/sum-by';
import { findFaction, findSystem } from '@/lib/matching/find-faction';
import { fitName } from '@/lib/text/tidy';

import {
  factionOfCatalogue,
  otherGameError,
  type RegimentPlace,
  type Roster,
  type RosterFormat,
  type RosterUnit,
} from './roster';
import { type Cost, type Force, readTree, type RosterTree, type Selection } from './roster-tree';

function pointsIn(costs: readonly Cost[]): number | null {
  const cost = costs.find(({ name }) => /^(pts|points)$/i.test(name));
  return cost ? Math.round(cost.value) : null;
}

// Costs and numbers are totals already, so neither is multiplied by a parent's number.

function pointsOf({ costs, selections }: Selection): number {
  return (pointsIn(costs) ?? 0) + sumBy(selections, pointsOf);
}

function hasUnitProfile({ profiles }: Selection): boolean {
  return profiles.some(({ typeName }) => typeName === 'Unit');
}

/** In 9th edition an upgrade with a unit's profile is a model. Under a model that has none, it is only that profile. */
function modelsIn(selection: Selection, underModel: boolean = false): number {
  const { type, number, selections } = selection;
  const inside = sumBy(selections, (child) =>
    modelsIn(child, underModel || (type === 'model' && !hasUnitProfile(selection))),
  );
  if (type === 'model') return number + inside;
  return inside || (type === 'upgrade' && !underModel && hasUnitProfile(selection) ? number : 0);
}

/** Other upgrades are settings, though in 9th edition one can wrap real units. A lore's manifestations are not units. */
function unitsAmong(selections: readonly Selection[], system: GameSystem): Selection[] {
  return selections.flatMap((selection) => {
    if (selection.type === 'unit' || selection.type === 'model' || hasUnitProfile(selection))
      return selection;
    return system === 'secondary' && /lore|manifestation/i.test(selection.name)
      ? []
      : unitsAmong(selection.selections, system);
  });
}

function hasOption({ selections }: Selection, name: string): boolean {
  return selections.some((option) => option.name === name || hasOption(option, name));
}

function placesIn(force: Force, units: readonly Selection[]): RegimentPlace[] {
  if (/auxil/i.test(force.name)) return [];
  if (!/^regiment( \d+)?$/i.test(force.name)) return units.map(() => 'renown');
  const leader =
    units.find(({ categories }) => categories.some(({ name }) => name === 'Regimental Leader')) ?? units[0];
  return units.map((unit) => {
    if (unit !== leader) return 'follower';
    return hasOption(unit, 'General') ? 'general' : 'leader';
  });
}

function allForces(forces: readonly Force[]): Force[] {
  return forces.flatMap((force) => [force, ...allForces(force.forces)]);
}

function unitsOf(tree: RosterTree, system: GameSystem): RosterUnit[] {
  const outermost = new Set(tree.forces);
  return allForces(tree.forces).flatMap((force, number) => {
    const units = unitsAmong(force.selections, system).filter(({ name }) => name);
    const places = system === 'secondary' && !outermost.has(force) ? placesIn(force, units) : [];
    const groupPoints = places[0] === 'renown' && sumBy(units, pointsOf) === 0 ? pointsIn(force.costs) : null;
    return units.map((unit, index): RosterUnit => ({
      name: unit.name,
      models: Math.round(modelsIn(unit) || unit.number) || null,
      points: pointsOf(unit),
      groupPoints: index === 0 && groupPoints ? groupPoints : undefined,
      sourceIds: unit.entryId.split('::'),
      faction: factionOfCatalogue(force.catalogueName, system) ?? undefined,
      reinforced: hasOption(unit, 'Reinforced'),
      regiment: places[index] && { number, place: places[index] },
    }));
  });
}

function systemOf({ gameSystemName, forces }: RosterTree): GameSystem {
  const system = gameSystemName
    ? findSystem(gameSystemName)
    : findFaction(forces[0]?.catalogueName ?? null)?.system;
  if (system) return system;
  throw otherGameError(
    gameSystemName ? `another game, ${fitName(gameSystemName)}` : 'a game that it does not name',
  );
}

export function readRosterTree(roster: unknown, format: RosterFormat): Roster {
  const tree = readTree(roster);
  const system = systemOf(tree);
  const limit = pointsIn(tree.costLimits) ?? 0;
  return {
    format,
    system,
    faction: factionOfCatalogue(tree.forces[0]?.catalogueName ?? '', system),
    name: tree.name || null,
    points: pointsIn(tree.costs),
    pointsLimit: limit > 0 ? limit : null,
    units: unitsOf(tree, system),
  };
}
