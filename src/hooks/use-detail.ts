import { type Href, router } from 'expo-router';
import { useState } from 'react';

import type { RecordType } from '@contract/records/table';

import { useLayout } from './use-layout';
import { useRecord } from './use-records';

/** Opens a record beside its list where there is room, and on its own route otherwise. */
export function useDetail(
  type: RecordType,
  linkOf: (id: string) => Href,
): { id: string | undefined; link: Href | undefined; open(id: string): void } {
  const { wide } = useLayout();
  const [chosen, setChosen] = useState<string>();
  const record = useRecord(type, chosen);
  return {
    id: wide ? record?.id : undefined,
    link: record && linkOf(record.id),
    open: (id) => (wide ? setChosen(id) : router.push(linkOf(id))),
  };
}
