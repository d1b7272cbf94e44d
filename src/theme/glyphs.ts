import type { Role } from '@contract/vocabulary';

// Outlines on a 24 grid, drawn with a round 1.5 stroke.

function ring(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;
}

function dot(x: number, y: number): string {
  return ring(x, y, 0.5);
}

const SHIELD =
  'M12 3c-2 1.4-4.5 2-7.5 2v6.5c0 4.6 3 7.6 7.5 9.5 4.5-1.9 7.5-4.9 7.5-9.5V5c-3 0-5.5-.6-7.5-2z';
const FRAME =
  'M6.5 4h11A2.5 2.5 0 0 1 20 6.5v11a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 17.5v-11A2.5 2.5 0 0 1 6.5 4z';
const EYE = `M2.5 12C4.7 7.7 7.9 5.5 12 5.5s7.3 2.2 9.5 6.5c-2.2 4.3-5.4 6.5-9.5 6.5S4.7 16.3 2.5 12z${ring(12, 12, 3)}`;
const CLOUD = 'M7 19a4.5 4.5 0 0 1-.6-9 5.8 5.8 0 0 1 11.2 0A4.5 4.5 0 0 1 17 19z';
const DISC = ring(12, 12, 9);

const ROLE_GLYPHS: Record<`role-${Role}`, string> = {
  'role-epic-hero': 'M5 16.5 3 7l5.5 4L12 4.5l3.5 6.5L21 7l-2 9.5zM5.5 20h13',
  'role-character': 'M5 12a7 7 0 0 1 14 0v6l-5 3v-6.5l2.5-1v-2h-9v2l2.5 1V21l-5-3zM12 8V2.5',
  'role-hero': 'M20 4v4l-9.5 9L7 13.5 16 4zM5 11.5l7.5 7.5M8.7 15.3 4 20',
  'role-battleline': 'M12 2.5V5M4.5 5h15M6.5 5v12l5.5-3 5.5 3V5M12 14v7.5M10 9.5h4',
  'role-infantry': 'm5 9.5 7-5 7 5M5 14.5l7-5 7 5M5 19.5l7-5 7 5',
  'role-mounted': `${ring(5.5, 16, 3)}${ring(18.5, 16, 3)}M18.5 16 15 6h-2.5M4 10h4l2 1.5 6-2M5.5 16H12l4-6.5`,
  'role-cavalry': 'M7.5 21h12c0-9-1-15-8-16l-1-2-1 3-5 6 2 2 5-2c0 3-4 5-4 9zM11 8.5h.1',
  'role-beast': `M12 12c-2.5 0-5 3.5-5 6 0 3 3 1.5 5 1.5s5 1.5 5-1.5c0-2.5-2.5-6-5-6z${ring(4.75, 11, 1.75)}${ring(9.25, 6.5, 1.75)}${ring(14.75, 6.5, 1.75)}${ring(19.25, 11, 1.75)}`,
  'role-swarm':
    'M8 12a4 4 0 0 1 8 0v4a4 4 0 0 1-8 0zM12 12v8M8 12h8M10.5 8 8.5 4M13.5 8l2-4M8 11 4.5 9M16 11l3.5-2M8 14.5H3.5M16 14.5h4.5M8.5 18 5 20.5M15.5 18l3.5 2.5',
  'role-monster':
    'M9 7.5C6 7 4.5 5.5 4 3c-1.5 4 0 7 2.5 8.5V15L9 17v3.5l3-1.5 3 1.5V17l2.5-2v-3.5C20 10 21.5 7 20 3c-.5 2.5-2 4-5 4.5-2-1-4-1-6 0zM9 12l1.5 1M15 12l-1.5 1',
  'role-vehicle':
    'M6 13h12a3 3 0 0 1 0 6H6a3 3 0 0 1 0-6zM6.5 13 8 7.5h6l1.5 5.5M14.6 9.5H22M7 16h.1M12 16h.1M17 16h.1',
  'role-war-machine': `${ring(10, 16, 4)}${dot(10, 16)}M6.3 14.3a3 3 0 0 1-.8-5.3L19 4.5l1.5 3.7-7.4 5M6.7 18.3 2.5 20`,
  'role-dedicated-transport': `M5 17H3V7h13l5 5v5h-2M9 17h6M13 7v5h8M6 10.5h4${ring(7, 17, 2)}${ring(17, 17, 2)}`,
  'role-fortification':
    'M5 3.5h3V6h2.5V3.5h3V6H16V3.5h3V8l-2 2 1 10.5H6L7 10 5 8zM10 20.5V17a2 2 0 0 1 4 0v3.5',
  'role-manifestation':
    'M12 2.5c.5 4.5 6.5 6.5 6.5 12a6.5 6.5 0 0 1-13 0c0-2 .8-3.7 2-5 .3 1.2 1 2 2 2.3C9 8 10 5 12 2.5zM12 14l2 2.2-2 2.2-2-2.2z',
  'role-terrain': 'M2.5 19.5 9.5 5l4.5 9 2.5-4 5 9.5zM7 10.5l2.5 2 2.4-2',
};

const BENCH_GLYPHS = {
  sprue: `${FRAME}${ring(12, 12, 3.25)}M12 4v4.7M12 15.3V20M4 12h4.7M15.3 12H20`,
  magnet: 'M5 4h4.5v9a2.5 2.5 0 0 0 5 0V4H19v9a7 7 0 0 1-14 0zM5 8h4.5M14.5 8H19',
};

const PLACE_GLYPHS = {
  collection: `${ring(11, 5.5, 2.5)}M8 17.5l1-4-2-3h8l-2 3 1 4M4 21l1.2-3.5h13.6L20 21zM18 17.5V3l3.5 2L18 7M15 10.5l3 1.5`,
  workbench:
    'M20.5 3.5c-3.5 1.5-8 6-10.5 9.5l1.8 1.8c3.2-2.8 7.2-7.8 8.7-11.3zM9.3 14.5c-2-.5-3.6.8-3.8 2.7-.1 1.3-.8 2.3-2 3 4.5 1 7.7-1 7-4.5z',
  armies: `${SHIELD}M8 13.5l4-3.5 4 3.5`,
  stats: 'M3.5 20h17M5.5 20v-7h3.5v7M10.3 20V4.5h3.5V20M15 20V9h3.5v11',
  more: `${ring(5, 12, 1.5)}${ring(12, 12, 1.5)}${ring(19, 12, 1.5)}`,
  inventory: 'M10 6h10M10 12h10M10 18h10M3.5 6l1.3 1.3L7 4.7M3.5 12l1.3 1.3L7 10.7M4 18h2.5',
  spending: `M4 7.5V17a2.5 2.5 0 0 0 2.5 2.5H20V9H5.8a1.9 1.9 0 0 1 0-4H17v4${dot(16, 14.25)}`,
  social: `${ring(9, 8, 3.5)}M2.5 20c.5-3.7 3-5.5 6.5-5.5s6 1.8 6.5 5.5M15.5 4.8a3.5 3.5 0 0 1 0 6.4M18 15c2 .8 3.2 2.5 3.5 5`,
  transfer: 'M8 20V4M4 8l4-4 4 4M16 4v16M12 16l4 4 4-4',
  insurance: 'M3 12.5a9 8.5 0 0 1 18 0zM12 4V2.5M12 12.5V19a2 2 0 0 1-4 0',
  plans: 'M7 4.5h10L21 10l-9 10.5L3 10zM3 10h18M10 4.5 8.5 10 12 20.5 15.5 10 14 4.5',
  settings: `M4 7h8.5M17.5 7H20M4 17h2.5M11.5 17H20${ring(15, 7, 2.5)}${ring(9, 17, 2.5)}`,
};

// These keep Material Community's names, so that Paper's own parts draw them too.
const CONTROL_GLYPHS = {
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'm6 6 12 12M18 6 6 18',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  'check-all': 'm2.5 12.5 4.5 4.5 9.5-9.5M11.5 16l1 1L22 7.5',
  magnify: `${ring(10.5, 10.5, 6.5)}M15.3 15.3 20.5 20.5`,
  'arrow-left': 'M20 12H4.5M11 5.5 4.5 12l6.5 6.5',
  'arrow-right': 'M4 12h15.5M13 5.5l6.5 6.5-6.5 6.5',
  'chevron-left': 'm15 6-6 6 6 6',
  'chevron-right': 'm9 6 6 6-6 6',
  'chevron-down': 'm6 9 6 6 6-6',
  'chevron-up': 'm6 15 6-6 6 6',
  'dots-vertical': `${ring(12, 5, 0.75)}${ring(12, 12, 0.75)}${ring(12, 19, 0.75)}`,
  'barcode-scan': 'M3 8V5h3.5M17.5 5H21v3M21 16v3h-3.5M6.5 19H3v-3M7 9v6M10 9v6M14 9v6M17 9v6',
  'filter-variant': 'M4 7h16M7 12h10M10 17h4',
  'pencil-outline': 'm4 20 1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  'delete-outline': 'M4.5 7h15M9.5 7V4h5v3M6.5 7l.8 13h9.4l.8-13M10.3 11v5M13.7 11v5',
  restore: 'M4.5 9A8 8 0 1 1 4 13M4 4v5h5M12 8v4.5l3 1.5',
  'content-copy': 'M9 8.5h11v12H9zM5 16V4h10.5',
  'share-variant-outline': `${ring(6, 12, 2.5)}${ring(18, 5.5, 2.5)}${ring(18, 18.5, 2.5)}M8.2 10.8l7.6-4.1M8.2 13.2l7.6 4.1`,
  'tray-arrow-down': 'M12 3.5V15M7.5 10.5 12 15l4.5-4.5M4 15.5V20h16v-4.5',
  'tray-arrow-up': 'M12 15V3.5M7.5 8 12 3.5 16.5 8M4 15.5V20h16v-4.5',
  'file-document-outline': 'M5.5 3H14l4.5 4.5V21h-13zM14 3v4.5h4.5M9 12.5h6M9 16.5h6',
  'package-variant-closed': 'm12 3 8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9M8 5.3l8 4.4',
  'camera-outline': `M3 7.5h4L8.5 5h7L17 7.5h4V19H3z${ring(12, 13, 3.25)}`,
  'image-outline': `${FRAME}M4 16.5l4.5-4.5 7.5 8M13.5 17l2.5-3 4 3.5${ring(15, 9, 1.25)}`,
  'tag-outline': `M3.5 3.5H12l8.5 8.5-8.5 8.5L3.5 12z${dot(8, 8)}`,
  'map-marker-outline': `M12 21c4.5-4.5 6.5-8 6.5-11.5a6.5 6.5 0 0 0-13 0C5.5 13 7.5 16.5 12 21z${ring(12, 9.5, 2.25)}`,
  'wrench-outline':
    'M17.5 3.8a5 5 0 0 0-6.6 6.3l-6.8 6.8a2.1 2.1 0 0 0 3 3l6.8-6.8a5 5 0 0 0 6.3-6.6L17 9.7 14.3 7z',
  'timer-outline': `${ring(12, 13.5, 7.5)}M12 9.5v4M9.5 2.5h5M17.5 8 19 6.5`,
  'trophy-outline':
    'M7.5 4h9v6a4.5 4.5 0 0 1-9 0zM7.5 6H4c0 3 1 5 3.7 5.3M16.5 6H20c0 3-1 5-3.7 5.3M12 14.5V20M8 20h8',
  'water-outline': 'M12 3c4 4.5 6 8 6 11.5a6 6 0 0 1-12 0C6 11 8 7.5 12 3z',
  'star-outline': 'm12 3.5 2.6 5.6 6 .7-4.4 4.2 1.1 6-5.3-3-5.3 3 1.1-6-4.4-4.2 6-.7z',
  'bell-outline':
    'M4.5 17.5c1.3-1.5 1.8-3.2 1.8-7.5a5.7 5.7 0 0 1 11.4 0c0 4.3.5 6 1.8 7.5zM10 20.5h4M12 2.7v1.5',
  calendar: 'M4 6h16v14H4zM4 10.5h16M8 3.5V7M16 3.5V7',
  'account-outline': `${ring(12, 8, 4)}M4.5 20.5c.7-3.8 3.5-5.5 7.5-5.5s6.8 1.7 7.5 5.5`,
  'lock-outline': 'M5.5 10.5h13v10h-13zM8.5 10.5V7a3.5 3.5 0 0 1 7 0v3.5M12 14.5v2',
  'information-outline': `${DISC}M12 11v5.5M12 7.7v.1`,
  'alert-circle-outline': `${DISC}M12 7.5V13M12 16.3v.1`,
  'check-circle-outline': `${DISC}M8 12.3l2.8 2.7L16 9.5`,
  'alert-outline': 'M12 3.5 21.5 20h-19zM12 10v4.5M12 17.2v.1',
  'cloud-outline': CLOUD,
  'cloud-check-outline': `${CLOUD}M9.3 13.5l2 2 3.5-3.8`,
  'cloud-upload-outline': `${CLOUD}M12 16v-5M9.7 13l2.3-2.3 2.3 2.3`,
  'cloud-off-outline': `${CLOUD}M4 4l16.5 17`,
  logout: 'M10 4H6.5a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2H10M10 12h10M16 8l4 4-4 4',
  'eye-outline': EYE,
  'eye-off-outline': `${EYE}M4.5 4.5l15 15`,
  cancel: `${DISC}M5.8 5.8l12.4 12.4`,
  'swap-horizontal': 'M4 8h16M16 4l4 4-4 4M20 16H4M8 12l-4 4 4 4',
  qrcode: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h3v3h3v3M14 17.5V20h2.5M20 14v.1',
  cellphone: 'M8.5 3h7a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 18h2',
};

export const GLYPHS = { ...ROLE_GLYPHS, ...BENCH_GLYPHS, ...PLACE_GLYPHS, ...CONTROL_GLYPHS };
export type GlyphName = keyof typeof GLYPHS;

export function roleGlyph(role: Role): GlyphName {
  return `role-${role}`;
}
