import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import PermissionNotice from '@/components/ui/permission-notice';
import { UNKNOWN_BOX_MESSAGE } from '@/lib/catalogue/barcodes';

/** Why Scan handed over to the search field: a code that it does not know or, with none, a refused camera. */
export default function ScanOutcome({
  unknownCode,
  onDismiss,
}: {
  unknownCode: string | null;
  onDismiss: () => void;
}): ReactNode {
  return unknownCode ? (
    <Notice
      tone="warning"
      icon="barcode-scan"
      title={UNKNOWN_BOX_MESSAGE}
      message={`Find the box by its name, and Sprueborn can remember it for ${unknownCode}.`}
      onDismiss={onDismiss}
      testID="notice-unknown-box"
    />
  ) : (
    <PermissionNotice
      permission="Camera"
      icon="camera-outline"
      title="No access to the camera"
      message="Scanning needs it to read the barcode. Allow it in Settings, or search by name or by the number under the bars."
      onDismiss={onDismiss}
      testID="notice-camera-refused"
    />
  );
}
