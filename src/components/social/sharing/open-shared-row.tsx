import { type ReactNode, useState } from 'react';

import Row from '@/components/ui/row';

import OpenSharedDialog from './open-shared-dialog';

export default function OpenSharedRow(): ReactNode {
  const [asking, setAsking] = useState(false);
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
      {asking && <OpenSharedDialog onClose={() => setAsking(false)} />}
    </>
  );
}
