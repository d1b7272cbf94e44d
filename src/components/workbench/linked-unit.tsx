import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { unitLink } from '@/components/collection/links';
import UnitRow from '@/components/collection/unit-row';
import Notice from '@/components/ui/notice';
import { useRecord } from '@/hooks/use-records';

/** The unit that a session or a note is about. */
export default function LinkedUnit({ id }: { id: string }): ReactNode {
  const unit = useRecord('ownedUnit', id);
  return unit ? (
    <UnitRow unit={unit} position="only" onPress={() => router.push(unitLink(id))} />
  ) : (
    <Notice message="The unit that this was linked to has been deleted." />
  );
}
