import { type ComponentProps, type ReactNode, useState } from 'react';

import { openAppSettings } from '@/platform/app-settings';
import { reportFailure } from '@/services/feedback';

import Dialog from './dialog';
import Notice from './notice';
import Text from './text';

/** Explains a refused permission, with a link to the device's settings. A browser gets directions instead. */
export default function PermissionNotice({
  permission,
  ...notice
}: Omit<ComponentProps<typeof Notice>, 'action'> & { permission: 'Camera' | 'Notifications' }): ReactNode {
  const [directing, setDirecting] = useState(false);

  function openSettings(): void {
    openAppSettings().then((opened) => setDirecting(!opened), reportFailure);
  }

  return (
    <>
      <Notice
        tone="warning"
        action={{ label: 'Open Settings', onPress: openSettings, testID: 'button-open-settings' }}
        {...notice}
      />
      {directing && (
        <Dialog title="In your browser’s settings" onClose={() => setDirecting(false)}>
          <Text>
            Press the icon beside this page’s address, open its site settings and set {permission} to Allow.
            Then try again.
          </Text>
        </Dialog>
      )}
    </>
  );
}
