import { act, render, screen } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { Text } from 'react-native';

import VirtualList from '@/components/ui/virtual-list';

const NEVER = new Promise(() => undefined);
const rowsOf = (length) => Array.from({ length }, (_, index) => ({ name: `Row ${index}`, kind: 'row' }));
const FEW = rowsOf(2);
const MANY = rowsOf(50);

function Stall({ rows }) {
  return rows === MANY ? use(NEVER) : null;
}

function DeferredList({ rows }) {
  const shown = useDeferredValue(rows);
  return (
    <Suspense>
      <VirtualList
        data={shown}
        extraData={rows}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <Text>{item.name}</Text>}
      />
      <Stall rows={shown} />
    </Suspense>
  );
}

it('keeps its rows when React drops a render with others, and takes the next that commits', async () => {
  render(<DeferredList rows={FEW} />);
  for (const rows of [MANY, FEW]) await act(async () => screen.rerender(<DeferredList rows={rows} />));
  expect(screen.getAllByText(/^Row/)).toHaveLength(2);

  await act(async () => screen.rerender(<DeferredList rows={rowsOf(3)} />));
  expect(screen.getAllByText(/^Row/)).toHaveLength(3);
});
