import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The open page of a screen's tabs, kept in its address. A link that names none returns to the last. */
export function useOpenTab<V extends string>(tabs: readonly { value: V }[]): [V, (tab: V) => void] {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [last, setLast] = useState(tabs[0].value);
  const open = tabs.find(({ value }) => value === params.tab)?.value ?? last;
  if (open !== last) setLast(open);
  return [open, (tab) => router.setParams({ tab })];
}
