import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

import { sized } from '@/components/ui/sized-type';
import { type Colours, withAlpha } from '@/theme/skins';
import { FONT, TYPE } from '@/theme/typography';

// Each weight is a family of its own, so asking for a weight as well would embolden it twice.
const regular = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } });

const fonts: MD3Theme['fonts'] = {
  ...regular,
  labelLarge: { ...regular.labelLarge, ...sized(TYPE.strong) },
  titleSmall: { ...regular.titleSmall, ...TYPE.strong },
  titleLarge: { ...regular.titleLarge, ...TYPE.title },
  headlineSmall: { ...regular.headlineSmall, ...TYPE.display },
  headlineMedium: { ...regular.headlineMedium, ...TYPE.display },
  headlineLarge: { ...regular.headlineLarge, ...TYPE.display },
};

/** A skin in Material 3's roles. Importing `MD3DarkTheme` would put all of Paper in the first screen. */
export function paperTheme(colours: Colours): MD3Theme {
  const { accent, onAccent, card, tile, text, muted } = colours;
  return {
    ...PaperTheme,
    dark: colours.dark,
    fonts,
    colors: {
      ...PaperTheme.colors,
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
      surfaceDisabled: withAlpha(text, 0.12),
      onSurfaceDisabled: withAlpha(text, 0.38),
      inverseSurface: text,
      inverseOnSurface: card,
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
