import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Tier } from '@contract/tiers';

import Icon, { isIconName } from '@/components/ui/icon';
import { ColoursContext } from '@/hooks/use-colours';
import { usePreference } from '@/hooks/use-preference';
import { setSystemLook } from '@/platform/system-look';
import { themeModePreference } from '@/services/app-preferences';
import { skinFor } from '@/theme/skins';

import { navigationTheme, paperTheme } from './library-themes';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => isIconName(name) && <Icon name={name} colour={color} size={size} />,
};

export default function SkinProvider({ tier, children }: { tier: Tier; children: ReactNode }): ReactNode {
  const [mode] = usePreference(themeModePreference);
  const colours = skinFor(mode, useColorScheme() === 'dark', tier);

  useEffect(() => {
    const scheme = colours.dark ? 'dark' : 'light';
    setSystemLook(mode === 'system' ? null : scheme, colours.page);
  }, [colours, mode]);

  return (
    <ColoursContext value={colours}>
      <PaperProvider theme={paperTheme(colours)} settings={PAPER_SETTINGS}>
        <StatusBar style={colours.dark ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme(colours)}>{children}</ThemeProvider>
      </PaperProvider>
    </ColoursContext>
  );
}
