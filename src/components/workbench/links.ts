import type { Href } from 'expo-router';

export const WORKBENCH_TABS = [
  { value: 'stash', label: 'Stash' },
  { value: 'paints', label: 'Paints' },
  { value: 'projects', label: 'Projects' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'repairs', label: 'Repairs' },
  { value: 'challenges', label: 'Challenges' },
  { value: 'notes', label: 'Notes' },
] as const;
export type WorkbenchTab = (typeof WORKBENCH_TABS)[number]['value'];

export function workbenchLink(tab: WorkbenchTab): Href {
  return `/workbench?tab=${tab}`;
}

export function projectLink(id: string): Href {
  return { pathname: '/project/[id]', params: { id } };
}

export function sessionLink(id: string): Href {
  return { pathname: '/session/[id]', params: { id } };
}

/** A session, with its Add photos dialog open. */
export function sessionPhotosLink(id: string): Href {
  return { pathname: '/session/[id]', params: { id, add: 'photos' } };
}

export function noteLink(id: string): Href {
  return { pathname: '/note/[id]', params: { id } };
}
