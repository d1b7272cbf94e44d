import { type Href, router, usePathname, useSegments } from 'expo-router';

import type { GlyphName } from '@/theme/glyphs';

export interface Destination {
  /** Also the name of its glyph. */
  key: GlyphName;
  label: string;
  href: Href;
  /** The first segments of the other routes that belong to it. */
  covers?: readonly string[];
}

export const TABS: readonly Destination[] = [
  { key: 'collection', label: 'Collection', href: '/', covers: ['faction', 'unit', 'add', 'scan'] },
  {
    key: 'workbench',
    label: 'Workbench',
    href: '/workbench',
    covers: ['project', 'gallery', 'paint', 'note', 'session'],
  },
  { key: 'armies', label: 'Armies', href: '/armies', covers: ['army'] },
  { key: 'stats', label: 'Stats', href: '/stats' },
];

export const MORE: Destination = { key: 'more', label: 'More', href: '/more' };

/** What More lists on a phone, and the rail below the tabs. */
export const FURTHER: readonly { title: string; places: readonly (Destination & { does: string })[] }[] = [
  {
    title: 'Hobby',
    places: [
      {
        key: 'inventory',
        label: 'Inventory',
        href: '/inventory',
        covers: ['deleted'],
        does: 'Filter and edit many units at once',
      },
      { key: 'spending', label: 'Spending', href: '/spending', does: 'Purchases, budgets and charts' },
      {
        key: 'social',
        label: 'Social',
        href: '/social',
        covers: ['friend', 'borrow', 'shared', 'invite'],
        does: 'Friends, feed, showcases and loans',
      },
    ],
  },
  {
    title: 'Records',
    places: [
      {
        key: 'transfer',
        label: 'Import/Export',
        href: '/transfer',
        does: 'Rosters, spreadsheets and backups',
      },
      {
        key: 'insurance',
        label: 'Insurance',
        href: '/insurance',
        does: 'Photos and a valuation PDF',
      },
    ],
  },
  {
    title: 'App',
    places: [
      { key: 'plans', label: 'Plans', href: '/plans', does: 'Compare Free, Premium and Hero' },
      {
        key: 'settings',
        label: 'Settings',
        href: '/settings',
        covers: ['about', 'privacy', 'diagnostics'],
        does: 'Account, look and reminders',
      },
    ],
  },
];

/** Says which destination the user is in, and goes to another without piling screens up. */
export function useDestinations(): {
  isCurrent(place: Destination): boolean;
  open(place: Destination): void;
} {
  const first = usePathname().split('/')[1];
  const inTabs = useSegments()[0] === '(tabs)';
  return {
    isCurrent: ({ href, covers }) => href === `/${first}` || Boolean(covers?.includes(first)),
    open: ({ href }) => (inTabs ? router.navigate(href) : router.dismissTo(href)),
  };
}
