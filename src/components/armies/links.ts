import type { Href } from 'expo-router';

export const ARMY_TABS = [
  { value: 'list', label: 'List' },
  { value: 'gap', label: 'Gap' },
  { value: 'recipe', label: 'Recipe' },
  { value: 'share', label: 'Share' },
] as const;
export type ArmyTab = (typeof ARMY_TABS)[number]['value'];

export function armyLink(id: string, tab?: ArmyTab): Href {
  return { pathname: '/army/[id]', params: tab ? { id, tab } : { id } };
}
