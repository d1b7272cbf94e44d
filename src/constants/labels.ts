import type { GameSystem, Role, Status, Tag } from '@contract/vocabulary';

export const SYSTEM_LABELS: Record<GameSystem, string> = {
  primary: 'Warhammer 40,000',
  secondary: 'Age of Sigmar',
};

export const STATUS_LABELS: Record<Status, string> = {
  wishlist: 'Wishlist',
  unbuilt: 'Unbuilt',
  built: 'Built',
  primed: 'Primed',
  painting: 'Painting',
  finished: 'Finished',
};

export const TAG_LABELS: Record<Tag, string> = {
  kitbashed: 'Kitbashed',
  magnetized: 'Magnetized',
  printed: '3D Printed',
};

export const ROLE_LABELS: Record<Role, string> = {
  'epic-hero': 'Epic Hero',
  character: 'Character',
  hero: 'Hero',
  battleline: 'Battleline',
  infantry: 'Infantry',
  mounted: 'Mounted',
  cavalry: 'Cavalry',
  beast: 'Beast',
  swarm: 'Swarm',
  monster: 'Monster',
  vehicle: 'Vehicle',
  'war-machine': 'War Machine',
  'dedicated-transport': 'Dedicated Transport',
  fortification: 'Fortification',
  manifestation: 'Manifestation',
  terrain: 'Terrain',
};

export const FAN_APP_NOTICE =
  'Sprueborn is an unofficial fan app. It is not affiliated with or endorsed by Games Workshop.';
