import type { ComponentProps, ReactNode } from 'react';

import Row from '@/components/ui/row';
import { useBusy } from '@/hooks/use-busy';

/** A row that makes a file, and says so until it has. */
export default function JobRow({
  job,
  facts,
  disabled,
  ...row
}: ComponentProps<typeof Row> & { job: () => Promise<unknown> }): ReactNode {
  const [busy, run] = useBusy();
  return (
    <Row
      {...row}
      chevron
      facts={busy ? 'Making the file…' : facts}
      disabled={disabled || busy}
      onPress={() => run(job)}
    />
  );
}
