import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { pageStyles } from '@/components/ui/page-styles';
import { SIZE, SPACE } from '@/theme/tokens';

/** A page of the editor that holds cards in place of a list. */
export default function ArmyPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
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
