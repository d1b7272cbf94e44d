import type { Href } from 'expo-router';

export function paintHref(id: string): Href {
  return { pathname: '/paint/[id]', params: { id } };
}

export function rangeHref(id: string): Href {
  return { pathname: '/paint/range/[id]', params: { id } };
}

export function libraryHref(query?: string): Href {
  return { pathname: '/paint/library', params: query ? { q: query } : {} };
}
