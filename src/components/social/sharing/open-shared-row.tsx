import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { shareCodeSchema } from '@contract/api/shares.schema';

import Row from '@/components/ui/row';
import { useApi } from '@/hooks/use-api';
import { fetchSharedArmy } from '@/services/api/sharing-calls';

import CodeDialog from '../code-dialog';

export default function OpenSharedRow(): ReactNode {
  const api = useApi();
  const [asking, setAsking] = useState(false);

  // Trying the code first lets a slip be put right in the field.
  async function open(code: string): Promise<void> {
    await fetchSharedArmy(api, code);
    router.push(`/shared/${code}`);
  }

  return (
    <>
      <Row
        position="only"
        icon="armies"
        title="Open a shared army"
        facts="Enter or scan its share code"
        chevron
        onPress={() => setAsking(true)}
        testID="row-open-shared"
      />
      {asking && (
        <CodeDialog
          title="Open a shared army"
          label="Share code"
          submitLabel="Open"
          schema={shareCodeSchema}
          onCode={open}
          onClose={() => setAsking(false)}
          testID="dialog-open-shared"
        />
      )}
    </>
  );
}
