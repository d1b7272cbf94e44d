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

export function workbenchHref(tab: WorkbenchTab): Href {
  return `/workbench?tab=${tab}`;
}
