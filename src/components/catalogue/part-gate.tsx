import type { ReactNode } from 'react';

import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import type { Part } from '@/data/part';
import { usePart } from '@/hooks/use-part';

/** Draws its children with a part of the catalogue. Until then it shows a spinner, or a retry after a failure. */
export default function PartGate<T>({
  part,
  children,
}: {
  part: Part<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const { data, failed, retry } = usePart(part);
  if (data !== undefined) return children(data);
  if (!failed) return <Loading label="Loading the catalogue" />;
  return (
    <ErrorPanel
      title="The catalogue could not load"
      message="Check your connection and try again."
      onRetry={retry}
    />
  );
}
