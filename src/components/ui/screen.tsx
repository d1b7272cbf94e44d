import type { Href } from 'expo-router';
import { type ComponentType, createContext, createElement, type ReactNode, use, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { useIsVisible } from '@/hooks/use-visible';
import { Box } from '@/platform/elements/box';
import { SCREEN_MARK } from '@/platform/keyboard/marks';
import { setPageTitle } from '@/platform/page';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';

import FeedbackLayer from './feedback/feedback-layer';
import { goBack } from './go-back';
import HeaderBar from './header-bar';
import IconButton from './icon-button';
import { pageStyles } from './page-styles';
import { DetailPaneContext } from './split-view';

/** The app-wide state that ends every title bar: a button on a tab, and a smaller mark beside a back arrow. */
export const HeaderStatusContext = createContext<ComponentType<{ form: 'button' | 'mark' }> | null>(null);

function PageTitle({ title }: { title: string }): ReactNode {
  const visible = useIsVisible();
  useEffect(() => {
    if (visible) setPageTitle(`${title} · Sprueborn`);
  }, [title, visible]);
  return null;
}

/** The frame of every screen. */
export default function Screen({
  title,
  titleLines,
  subtitle,
  back,
  actions,
  header,
  toolbar,
  footer,
  fab,
  scroll = true,
  wide,
  children,
  testID,
}: {
  title: string;
  /** A long title wraps. Pass 1 where a `HeroCard` gives the whole name. */
  titleLines?: 1;
  subtitle?: string;
  /** Shows a back arrow. This is where it leads when a link opened the screen. */
  back?: Href;
  actions?: ReactNode;
  /** Takes the place of the title bar, as a `SelectionHeader` does. */
  header?: ReactNode;
  /** Stays under the title bar while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** False for content that scrolls itself, such as a `CardList` or `PageTabs`. */
  scroll?: boolean;
  /** Leaves room for `Columns`. */
  wide?: boolean;
  children?: ReactNode;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const layout = useLayout();
  const isDetailPane = use(DetailPaneContext);
  const status = use(HeaderStatusContext);
  // The rail takes the place of More, so its screens have nothing to go back to.
  const showsBack = back !== undefined && !isDetailPane && !(layout.wide && back === '/more');
  const column = [pageStyles.column, wide && pageStyles.wide];
  const homeBar = footer ? 0 : bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID} {...SCREEN_MARK}>
      {!isDetailPane && <PageTitle title={title} />}
      {header || (
        <HeaderBar
          title={title}
          titleLines={titleLines}
          subtitle={subtitle}
          actions={
            <>
              {actions}
              {status && createElement(status, { form: showsBack ? 'mark' : 'button' })}
            </>
          }
          leading={
            showsBack && (
              <IconButton
                icon="arrow-left"
                label="Back"
                tone="text"
                onPress={() => goBack(back)}
                testID="button-back"
              />
            )
          }
        />
      )}
      {toolbar ? <Box style={[column, styles.toolbar]}>{toolbar}</Box> : null}
      <Box style={styles.body}>
        {/* Before the content, so that a keyboard or a screen reader need not pass a long list to reach it. */}
        <Box style={[styles.floating, { bottom: homeBar }]}>
          {fab ? <Box style={styles.fab}>{fab}</Box> : null}
          {!isDetailPane && <FeedbackLayer host="screen" />}
        </Box>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: homeBar + (fab ? SIZE.fabClearance : SPACE.xl) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Box>
      {footer ? (
        <Box style={[styles.footer, { paddingBottom: bottom + SPACE.sm }]}>
          <Box style={[column, styles.footerContent]}>{footer}</Box>
        </Box>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  toolbar: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.sm },
  body: { position: 'relative', flex: 1 },
  content: { flexGrow: 1, paddingTop: SPACE.md, gap: SPACE.md },
  floating: { zIndex: 1, position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fab: { alignSelf: 'flex-end', marginRight: SPACE.lg, marginBottom: SPACE.lg },
  footer: {
    paddingTop: SPACE.sm,
    backgroundColor: colours.card,
    borderTopWidth: HAIRLINE,
    borderColor: colours.border,
  },
  footerContent: { gap: SPACE.sm },
}));
