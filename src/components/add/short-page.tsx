import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { pageStyles } from '@/components/ui/page-styles';
import { SIZE, SPACE } from '@/theme/tokens';

/** A screenful of cards. It draws in one pass, where a virtual list takes several. */
export default function ShortPage({
  resetKey,
  children,
}: {
  /** The page returns to its top when this changes. */
  resetKey?: string;
  children: ReactNode;
}): ReactNode {
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [resetKey]);
  return (
    <ScrollView
      ref={page}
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
