import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';

export default function PrivacyButton(): ReactNode {
  return (
    <Button
      kind="text"
      label="Privacy"
      onPress={() => router.push('/privacy')}
      style={styles.button}
      testID="button-privacy"
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
