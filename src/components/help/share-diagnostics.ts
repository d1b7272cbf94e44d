import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { shareFile } from '@/platform/share';
import { diagnostics } from '@/services/diagnostics';

export async function shareDiagnostics(): Promise<void> {
  await diagnostics.refresh();
  const report = {
    version: Constants.expoConfig?.version,
    platform: Platform.OS,
    incidents: diagnostics.state.getState().incidents,
  };
  await shareFile({ title: 'Sprueborn diagnostics', kind: 'json', content: JSON.stringify(report, null, 2) });
}
