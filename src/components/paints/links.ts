import type { Href } from 'expo-router';

export function paintLink(id: string): Href {
  return { pathname: '/paint/[id]', params: { id } };
}

export function rangeLink(id: string): Href {
  return { pathname: '/paint/range/[id]', params: { id } };
}

export function libraryLink(query?: string): Href {
  return { pathname: '/paint/library', params: query ? { q: query } : {} };
}
