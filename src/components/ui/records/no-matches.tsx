import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';

export default function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyPanel icon="magnify" title="Nothing matches" message="Check the spelling, or try fewer words.">
      <Button kind="outlined" label="Show everything" onPress={onClear} />
    </EmptyPanel>
  );
}
