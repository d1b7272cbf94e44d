import { useState } from 'react';

/** The user's choices by key, to which each change is added. */
export function useChoices<K, V>(): [
  chosen: ReadonlyMap<K, V>,
  choose: (changes: Iterable<readonly [K, V]>) => void,
] {
  const [chosen, setChosen] = useState<ReadonlyMap<K, V>>(new Map());
  return [chosen, (changes) => setChosen((held) => new Map([...held, ...changes]))];
}
