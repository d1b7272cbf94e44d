export const FONT = {
  display: 'Cinzel-SemiBold',
  regular: 'NotoSans-Regular',
  strong: 'NotoSans-SemiBold',
} as const;

export const TYPE = {
  brand: { fontFamily: FONT.display, fontSize: 38, lineHeight: 48, letterSpacing: 1.5 },
  display: { fontFamily: FONT.display, fontSize: 24, lineHeight: 30, letterSpacing: 0.2 },
  title: { fontFamily: FONT.display, fontSize: 19, lineHeight: 25, letterSpacing: 0.3 },
  heading: { fontFamily: FONT.display, fontSize: 14, lineHeight: 20, letterSpacing: 0.6 },
  figure: { fontFamily: FONT.display, fontSize: 22, lineHeight: 28, letterSpacing: 0 },
  lead: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  body: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  strong: { fontFamily: FONT.strong, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  label: { fontFamily: FONT.strong, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
} as const;

export type TypeVariant = keyof typeof TYPE;

/** Past this text size, what sits side by side stacks, and title bars grow no further. */
export const LARGE_TEXT_SCALE = 1.3;
