import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colours } from '@/theme/skins';
import { FONT, TYPE } from '@/theme/typography';

// Each weight is a family of its own, so asking for a weight as well would embolden it twice.
const regular = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } });

const fonts: MD3Theme['fonts'] = {
  ...regular,
  labelLarge: { ...regular.labelLarge, ...TYPE.strong },
  titleSmall: { ...regular.titleSmall, ...TYPE.strong },
  titleLarge: { ...regular.titleLarge, ...TYPE.title },
  headlineSmall: { ...regular.headlineSmall, ...TYPE.display },
  headlineMedium: { ...regular.headlineMedium, ...TYPE.display },
  headlineLarge: { ...regular.headlineLarge, ...TYPE.display },
};

/** A skin in Material 3's roles. */
export function paperTheme(colours: Colours): MD3Theme {
  const base = colours.dark ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, card, tile, text, muted } = colours;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: tile,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: tile,
      onSecondaryContainer: accent,
      background: colours.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: tile,
      onSurfaceVariant: muted,
      outline: colours.outline,
      outlineVariant: colours.rule,
      error: colours.danger,
      onError: onAccent,
      backdrop: colours.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: tile,
        level5: tile,
      },
    },
  };
}

export function navigationTheme({ dark, accent, page, card, text, border, danger }: Colours): Theme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: { primary: accent, background: page, card, text, border, notification: danger },
  };
}
