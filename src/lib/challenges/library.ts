import type { Role, Tag } from '@contract/vocabulary';

/** The quarters of the year, from January. */
export const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export type Season = (typeof SEASONS)[number];

/** Models finished, units completed, minutes painted, or days with a session. */
export type Measure = 'models' | 'units' | 'minutes' | 'days';

export interface LibraryChallenge {
  /** Joined challenges store it, so it never changes. */
  id: string;
  title: string;
  goal: string;
  measure: Measure;
  target: number;
  /** From 1 to 12, for one that lasts a month rather than its whole season. */
  month?: number;
  /** Only units with one of these roles count. */
  roles?: readonly Role[];
  /** Only units with this tag count. */
  tag?: Tag;
  free?: true;
}

export const LEADER_ROLES: readonly Role[] = ['epic-hero', 'character', 'hero'];
export const LARGE_ROLES: readonly Role[] = ['monster', 'vehicle', 'war-machine', 'dedicated-transport'];
const HOUR = 60;

/** Each season opens with its free challenge, which lasts all of it, so there is always one to join. */
export const CHALLENGE_LIBRARY: Record<Season, readonly LibraryChallenge[]> = {
  winter: [
    {
      id: 'winter-muster',
      title: 'Winter Muster',
      goal: 'Finish 20 models',
      measure: 'models',
      target: 20,
      free: true,
    },
    {
      id: 'long-nights',
      title: 'The Long Nights',
      goal: 'Paint for 40 hours',
      measure: 'minutes',
      target: 40 * HOUR,
    },
    {
      id: 'fresh-resolve',
      title: 'Fresh Resolve',
      goal: 'Paint on 12 different days',
      measure: 'days',
      target: 12,
      month: 1,
    },
    {
      id: 'close-ranks',
      title: 'Close Ranks',
      goal: 'Finish 10 battleline or infantry models',
      measure: 'models',
      target: 10,
      month: 2,
      roles: ['battleline', 'infantry'],
    },
    {
      id: 'march-of-giants',
      title: 'March of Giants',
      goal: 'Finish a monster, vehicle or war machine',
      measure: 'models',
      target: 1,
      month: 3,
      roles: LARGE_ROLES,
    },
  ],
  spring: [
    {
      id: 'spring-offensive',
      title: 'Spring Offensive',
      goal: 'Complete 3 units',
      measure: 'units',
      target: 3,
      free: true,
    },
    { id: 'great-thaw', title: 'The Great Thaw', goal: 'Finish 50 models', measure: 'models', target: 50 },
    {
      id: 'cut-and-shut',
      title: 'Cut and Shut',
      goal: 'Finish a kitbashed model',
      measure: 'models',
      target: 1,
      month: 4,
      tag: 'kitbashed',
    },
    {
      id: 'high-command',
      title: 'High Command',
      goal: 'Finish 3 characters or heroes',
      measure: 'models',
      target: 3,
      month: 5,
      roles: LEADER_ROLES,
    },
    {
      id: 'longest-day',
      title: 'The Longest Day',
      goal: 'Paint for 16 hours',
      measure: 'minutes',
      target: 16 * HOUR,
      month: 6,
    },
  ],
  summer: [
    {
      id: 'summer-campaign',
      title: 'Summer Campaign',
      goal: 'Paint for 20 hours',
      measure: 'minutes',
      target: 20 * HOUR,
      free: true,
    },
    {
      id: 'road-to-the-table',
      title: 'Road to the Table',
      goal: 'Complete 8 units',
      measure: 'units',
      target: 8,
    },
    {
      id: 'wild-hunt',
      title: 'The Wild Hunt',
      goal: 'Finish 3 mounted, cavalry, beast or swarm models',
      measure: 'models',
      target: 3,
      month: 7,
      roles: ['mounted', 'cavalry', 'beast', 'swarm'],
    },
    {
      id: 'endless-tide',
      title: 'The Endless Tide',
      goal: 'Finish 30 models',
      measure: 'models',
      target: 30,
      month: 8,
    },
    {
      id: 'back-to-the-bench',
      title: 'Back to the Bench',
      goal: 'Paint on 15 different days',
      measure: 'days',
      target: 15,
      month: 9,
    },
  ],
  autumn: [
    {
      id: 'grey-harvest',
      title: 'The Grey Harvest',
      goal: 'Finish 25 models',
      measure: 'models',
      target: 25,
      free: true,
    },
    {
      id: 'lamplight-vigil',
      title: 'Lamplight Vigil',
      goal: 'Paint on 30 different days',
      measure: 'days',
      target: 30,
    },
    {
      id: 'iron-and-horn',
      title: 'Iron and Horn',
      goal: 'Finish 2 monsters, vehicles or war machines',
      measure: 'models',
      target: 2,
      month: 10,
      roles: LARGE_ROLES,
    },
    {
      id: 'hour-a-day',
      title: 'An Hour a Day',
      goal: 'Paint for 30 hours',
      measure: 'minutes',
      target: 30 * HOUR,
      month: 11,
    },
    {
      id: 'clear-the-desk',
      title: 'Clear the Desk',
      goal: 'Complete 4 units',
      measure: 'units',
      target: 4,
      month: 12,
    },
  ],
};
