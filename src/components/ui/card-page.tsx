import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useOnChange } from '@/hooks/use-on-change';
import { SIZE, SPACE } from '@/theme/tokens';

import { pageStyles } from './page-styles';

/** A screenful of cards. It draws in one pass, where a virtual list takes several. */
export default function CardPage({
  resetKey,
  focusable,
  children,
}: {
  /** The page returns to its top when this changes. */
  resetKey?: string;
  /** Lets a keyboard scroll a page that may hold no control. */
  focusable?: boolean;
  children: ReactNode;
}): ReactNode {
  const page = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useOnChange(resetKey, () => isScrolled.current && page.current?.scrollTo({ y: 0, animated: false }));
  return (
    <ScrollView
      ref={page}
      tabIndex={focusable ? 0 : undefined}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.md, paddingBottom: SIZE.fabClearance, gap: SPACE.md },
});
