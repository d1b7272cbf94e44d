import { useSettings } from './use-records';
import { useFeature } from './use-workspace';

/** The user's colour for each faction that has one. They rest, unused, on a plan without them. */
export function useFactionColours(): ReadonlyMap<string, string> {
  const { factionColours } = useSettings();
  const inUse = useFeature('heroLook') ? factionColours : [];
  return new Map(inUse.map(({ id, colourHex }) => [id, colourHex]));
}
