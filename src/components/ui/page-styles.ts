import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

/** The centred, padded column that a screen's content keeps to. */
export const pageStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.content, alignSelf: 'center', paddingHorizontal: SPACE.md },
  wide: { maxWidth: SIZE.wideContent },
});
