import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Logo from '@/components/ui/logo';
import { APP_ICON_NAMES, changeAppIcon, MAIN_APP_ICON, readAppIcon } from '@/platform/app-icon';
import { Box } from '@/platform/elements/box';
import { reportFailure } from '@/services/feedback';
import { APP_ICONS, type AppIconName } from '@/theme/emblem';
import { SIZE } from '@/theme/tokens';

import PictureChoice from './picture-choice';

export default function AppIconChoice(): ReactNode {
  const [icon, setIcon] = useState<AppIconName | null>();
  useEffect(() => void readAppIcon().then(setIcon, reportFailure), []);
  return (
    <PictureChoice
      label="App icon"
      hint={icon === null ? 'The icon can be changed in the installed phone app.' : undefined}
      options={APP_ICON_NAMES.map((value) => ({
        value,
        label: value,
        picture: (
          <Box style={[styles.icon, { backgroundColor: APP_ICONS[value].ground }]}>
            <Logo size={SIZE.target} inks={APP_ICONS[value]} />
          </Box>
        ),
        heroOnly: value !== MAIN_APP_ICON,
      }))}
      value={icon}
      disabled={!icon}
      onChange={(name) => name !== icon && changeAppIcon(name).then(() => setIcon(name), reportFailure)}
      testID="choice-icon"
    />
  );
}

const styles = StyleSheet.create({ icon: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
