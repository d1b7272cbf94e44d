import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import NoRecords from '@/components/ui/records/no-records';

import { libraryLink } from './links';

const WORDS = {
  all: {
    title: 'No paints yet',
    message: 'Tick off the pots on your desk, and never buy the same one twice.',
  },
  owned: { title: 'No paints owned', message: 'Tick the ones you have in the library.' },
  wanted: {
    title: 'No paints wanted',
    message: 'Star a paint in the library to put it on your shopping list.',
  },
};

export default function NoPaints({ lacking }: { lacking: keyof typeof WORDS | 'match' }): ReactNode {
  if (lacking === 'match') {
    return (
      <EmptyPanel
        icon="magnify"
        title="Not among these paints"
        message="Check the spelling, or look for it in the library."
      />
    );
  }
  return (
    <NoRecords icon="water-outline" {...WORDS[lacking]}>
      <Button icon="plus" label="Browse the library" onPress={() => router.push(libraryLink())} />
      {lacking === 'all' && (
        <Button
          kind="outlined"
          icon="tray-arrow-down"
          label="Import from paintRack"
          onPress={() => router.push('/transfer')}
        />
      )}
    </NoRecords>
  );
}
