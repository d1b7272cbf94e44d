import { hasFeature, type Tier } from '@contract/tiers';
import type { Status } from '@contract/vocabulary';

export const THEME_MODES = ['system', 'light', 'dark', 'voidglass'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const TONES = ['text', 'muted', 'accent', 'danger', 'warning', 'success'] as const;
/** A colour that text or an icon may take on a page, card or tile. */
export type Tone = (typeof TONES)[number];

type BaseColours = Record<'page' | 'card' | 'tile' | 'accent' | 'text' | 'muted', string> & { dark: boolean };

export interface Colours extends BaseColours, Record<Tone, string> {
  /** Text on a fill of any tone. */
  onAccent: string;
  /** The hairline around cards. */
  border: string;
  /** The hairline between rows. */
  rule: string;
  /** The edge of something to type in or choose. */
  outline: string;
  /** The tint of a chosen or pressed surface. */
  wash: string;
  scrim: string;
  stages: Record<Status, string>;
}

/** A #RRGGBB colour at an opacity from 0 to 1. */
export function withAlpha(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const BY_DAY = {
  danger: '#A3301B',
  warning: '#7D5000',
  success: '#146553',
  scrim: '#1E1412A6',
  stages: {
    wishlist: '#86756F',
    unbuilt: '#918C84',
    built: '#4F5B6B',
    primed: '#3F83BC',
    painting: '#C27C0E',
    finished: '#1E8A73',
  },
};

const BY_NIGHT = {
  danger: '#F5978A',
  warning: '#E8B65A',
  success: '#62CDB1',
  scrim: '#030405B8',
  stages: {
    wishlist: '#A5A39F',
    unbuilt: '#73767A',
    built: '#A3B1C4',
    primed: '#559FE0',
    painting: '#EBB345',
    finished: '#47C2A3',
  },
};

function grow(base: BaseColours): Colours {
  return {
    ...base,
    ...(base.dark ? BY_NIGHT : BY_DAY),
    onAccent: base.dark ? base.page : base.card,
    border: withAlpha(base.accent, 0.3),
    rule: withAlpha(base.accent, 0.14),
    outline: withAlpha(base.muted, 0.7),
    wash: withAlpha(base.accent, 0.11),
  };
}

export const SKINS = {
  bone: grow({
    dark: false,
    page: '#EFE9DD',
    card: '#FAF6EE',
    tile: '#F1EADB',
    accent: '#7B1E24',
    text: '#291F1D',
    muted: '#675853',
  }),
  gunmetal: grow({
    dark: true,
    page: '#13171B',
    card: '#1C2228',
    tile: '#262E36',
    accent: '#DE9560',
    text: '#ECE7DF',
    muted: '#A5ADB5',
  }),
  voidglass: grow({
    dark: true,
    page: '#110F1F',
    card: '#1A172E',
    tile: '#252140',
    accent: '#BBA2FF',
    text: '#ECE8FA',
    muted: '#ABA4C9',
  }),
} as const;

/** Voidglass falls back to the other dark skin on a tier that lacks it. */
export function skinFor(mode: ThemeMode, deviceIsDark: boolean, tier: Tier): Colours {
  if (mode === 'voidglass' && hasFeature(tier, 'heroLook')) return SKINS.voidglass;
  const dark = mode === 'system' ? deviceIsDark : mode !== 'light';
  return dark ? SKINS.gunmetal : SKINS.bone;
}

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** Where black and white have the same contrast. */
const MIDDLE_LUMINANCE = 0.179;

/** Black or white, whichever reads on a #RRGGBB fill. The first screen has no room for a colour library. */
export function inkOn(fill: string): string {
  const luminance = LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(fill.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);
  return luminance > MIDDLE_LUMINANCE ? '#000000' : '#FFFFFF';
}
