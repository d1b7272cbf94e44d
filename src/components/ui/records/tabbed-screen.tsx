import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/ui/button';
import Fab from '@/components/ui/fab';
import type { Option } from '@/components/ui/option';
import PageTabs from '@/components/ui/page-tabs';
import Screen from '@/components/ui/screen';
import { useLayout } from '@/hooks/use-layout';
import { useOpenTab } from '@/hooks/use-open-tab';
import { SPACE } from '@/theme/tokens';

import { type Controls, IsOpenTabContext, ShowControlsContext } from './tab-controls';

type ScreenProps = Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'testID'>;

/** Apart from the pages, so that new controls do not redraw the page that set them. */
function Frame({ children, ...screen }: ScreenProps & { children: ReactNode }): ReactNode {
  const [{ main, actions, header, footer }, showControls] = useState<Controls>({});
  const insets = useSafeAreaInsets();
  // A floating button would cover the detail pane, so a wide layout has the main action in its title bar.
  const { wide } = useLayout();
  return (
    <Screen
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
      {...screen}
    >
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <ShowControlsContext value={showControls}>{children}</ShowControlsContext>
      </SafeAreaInsetsContext>
    </Screen>
  );
}

/** A screen of tabs, which shows the open one's `TabControls`. */
export default function TabbedScreen<V extends string>({
  tabs,
  renderPage,
  ...screen
}: ScreenProps & { tabs: readonly Option<V>[]; renderPage: (tab: NoInfer<V>) => ReactNode }): ReactNode {
  const [open, setOpen] = useOpenTab(tabs);
  return (
    <Frame {...screen}>
      <PageTabs
        label={screen.title}
        tabs={tabs}
        value={open}
        onChange={setOpen}
        renderPage={(tab) => <IsOpenTabContext value={tab === open}>{renderPage(tab)}</IsOpenTabContext>}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ main: { marginHorizontal: SPACE.sm, marginVertical: SPACE.xs } });
