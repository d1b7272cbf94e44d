import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/tokens';

import { pageStyles } from './page-styles';

/** A page of `PageTabs` that scrolls, pads and spaces its cards, with room for `Columns`. */
export default function ScrollPage({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        pageStyles.column,
        pageStyles.wide,
        styles.cards,
        { paddingBottom: bottom + SPACE.xl },
      ]}
      testID={testID}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cards: { paddingTop: SPACE.md, gap: SPACE.md } });
