import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import { reportFailure } from '@/services/feedback';

import { shareDiagnostics } from './share-diagnostics';

/** Goes under a crash's panel. */
export default function ShareDiagnosticsButton(): ReactNode {
  return (
    <Button
      kind="text"
      label="Share diagnostics"
      onPress={() => shareDiagnostics().catch(reportFailure)}
      style={styles.button}
      testID="button-share-log"
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
