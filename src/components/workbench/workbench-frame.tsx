import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/ui/button';
import Fab from '@/components/ui/fab';
import Screen from '@/components/ui/screen';
import { useLayout } from '@/hooks/use-layout';
import { SPACE } from '@/theme/tokens';

import { type Controls, ShowControlsContext } from './tab-controls';

/** The screen around the tabs, which shows the open one's `TabControls`. */
export default function WorkbenchFrame({ children }: { children: ReactNode }): ReactNode {
  const [{ main, actions, header, footer }, showControls] = useState<Controls>({});
  const insets = useSafeAreaInsets();
  // A floating button would cover the detail pane, so a wide layout has the main action in its title bar.
  const { wide } = useLayout();
  return (
    <Screen
      title="Workbench"
      scroll={false}
      header={header}
      footer={footer}
      actions={
        <>
          {actions}
          {main && wide && <Button icon="plus" style={styles.main} {...main} />}
        </>
      }
      fab={main && !wide && <Fab {...main} />}
      testID="screen-workbench"
    >
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <ShowControlsContext value={showControls}>{children}</ShowControlsContext>
      </SafeAreaInsetsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ main: { marginHorizontal: SPACE.sm } });
