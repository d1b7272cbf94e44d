import { type Href, router } from 'expo-router';
import { useState } from 'react';

import type { RecordType } from '@contract/records/table';

import { useLayout } from '@/hooks/use-layout';
import { useRecord } from '@/hooks/use-records';

/** Opens a record beside its list where there is room, and on its own route otherwise. */
export function useDetail(
  type: RecordType,
  hrefOf: (id: string) => Href,
): { id: string | undefined; open(id: string): void } {
  const { wide } = useLayout();
  const [chosen, setChosen] = useState<string>();
  const record = useRecord(type, wide ? chosen : undefined);
  return { id: record?.id, open: (id) => (wide ? setChosen(id) : router.push(hrefOf(id))) };
}
