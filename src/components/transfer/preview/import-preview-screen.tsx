import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { pendingImport } from '../pending-import';
import RestorePreview from './restore-preview';
import RosterPreview from './roster-preview';
import SheetPreview from './sheet-preview';

export default function ImportPreviewScreen(): ReactNode {
  const [opened] = useState(() => pendingImport.getState().opened);
  useEffect(() => pendingImport.setState({ opened: null }), []);

  if (!opened) return <Redirect href="/transfer" />;
  if (opened.kind === 'roster') return <RosterPreview roster={opened.roster} matcher={opened.matcher} />;
  if (opened.kind === 'sheet') return <SheetPreview sheets={opened.sheets} matcher={opened.matcher} />;
  return <RestorePreview backup={opened.backup} pictures={opened.pictures} />;
}
