import { type ReactNode, useState } from 'react';

import Row from './row';

const AT_FIRST = 5;
const MORE = 25;

/** The first rows of a ruled section, and a row that shows more. */
export default function FewRows<T>({
  items,
  renderRow,
}: {
  items: readonly T[];
  renderRow: (item: T) => ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(AT_FIRST);
  const next = Math.min(MORE, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(renderRow)}
      {next > 0 && <Row title={`Show ${next} more`} tone="accent" onPress={() => setShown(shown + next)} />}
    </>
  );
}
