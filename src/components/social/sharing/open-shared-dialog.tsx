import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { shareCodeSchema } from '@contract/api/shares.schema';

import { useApi } from '@/hooks/use-api';
import { fetchSharedArmy } from '@/services/api/sharing-calls';

import CodeDialog from '../code-dialog';

export default function OpenSharedDialog({ onClose }: { onClose: () => void }): ReactNode {
  const api = useApi();

  // Trying the code first lets a slip be put right in the field.
  async function open(code: string): Promise<void> {
    await fetchSharedArmy(api, code);
    router.push(`/shared/${code}`);
  }

  return (
    <CodeDialog
      title="Open a shared army"
      label="Share code"
      submitLabel="Open"
      schema={shareCodeSchema}
      onCode={open}
      onClose={onClose}
      testID="dialog-open-shared"
    />
  );
}
