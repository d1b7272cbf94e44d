import type { Href } from 'expo-router';

export function armyLink(id: string): Href {
  return { pathname: '/army/[id]', params: { id } };
}
