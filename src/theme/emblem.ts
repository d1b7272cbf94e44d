/** Our emblem, on a 96 grid: a shield, half bare and half painted, held by the gates of its sprue. */
export const EMBLEM = {
  grid: 96,
  runnerWidth: 4,
  runner: 'M22 8h52a12 12 0 0 1 12 12v56a12 12 0 0 1-12 12H22a12 12 0 0 1-12-12V20A12 12 0 0 1 22 8z',
  gates: 'M45.5 9h5l-1.7 13h-1.6zM11 37.5v5l16-1.7v-1.6zM85 37.5v5l-16-1.7v-1.6zM45.5 87h5l-1.7-13h-1.6z',
  bareHalf: 'M48 20c-6 4-13 6-22 6v21c0 14 9 23 22 29v-9l-3.6-17.4L33 46l11.4-3.6L48 29z',
  paintedHalf: 'M48 20c6 4 13 6 22 6v21c0 14-9 23-22 29v-9l3.6-17.4L63 46l-11.4-3.6L48 29z',
} as const;

export interface EmblemColours {
  sprue: string;
  bare: string;
  painted: string;
}

/** The app icon, then Hero's alternates by the names that app.json gives them. */
export const APP_ICONS = {
  Oxblood: { ground: '#7B1E24', sprue: '#D8BFAE', bare: '#FAF6EE', painted: '#EBB345' },
  Gunmetal: { ground: '#262E36', sprue: '#8C96A1', bare: '#ECE7DF', painted: '#DE9560' },
  Voidglass: { ground: '#252140', sprue: '#7F77A8', bare: '#ECE8FA', painted: '#BBA2FF' },
  Verdigris: { ground: '#14594C', sprue: '#8CC4B4', bare: '#FAF6EE', painted: '#E9A873' },
} as const satisfies Record<string, EmblemColours & { ground: string }>;
export type AppIconName = keyof typeof APP_ICONS;

/** The emblem as it sits on a skin's own page. */
export function emblemOn(skin: {
  muted: string;
  accent: string;
  stages: { unbuilt: string };
}): EmblemColours {
  return { sprue: skin.stages.unbuilt, bare: skin.muted, painted: skin.accent };
}
