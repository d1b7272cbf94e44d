import { type PermissionResponse, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { prepareBarcodeReader } from '@/platform/barcode-reader';

export type CameraAccess = 'asking' | 'ready' | 'refused' | 'failed' | 'no-reader';

async function openCamera({ granted }: PermissionResponse): Promise<CameraAccess> {
  if (!granted) return 'refused';
  return prepareBarcodeReader().then(
    () => 'ready',
    () => 'no-reader',
  );
}

/** Asks for the camera and loads the barcode reader. Setting it to `asking` tries again. */
export function useCameraAccess(): [CameraAccess, (access: 'asking' | 'failed') => void] {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const [, ask] = useCameraPermissions({ get: false });
  useEffect(() => {
    if (access === 'asking')
      ask()
        .then(openCamera)
        .then(setAccess, () => setAccess('failed'));
  }, [access, ask]);
  return [access, setAccess];
}
