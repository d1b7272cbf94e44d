import type { ReactNode } from 'react';

import CardPage from '@/components/ui/card-page';
import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import type { Part } from '@/data/part';
import { usePart } from '@/hooks/use-part';

/** Draws its children with a part, such as one of the catalogue. Until then it shows a spinner, or a retry after a failure. */
export default function PartGate<T>({
  part,
  subject = 'The catalogue',
  page,
  children,
}: {
  part: Part<T>;
  subject?: string;
  /** For children that bring their own margins and scrolling, which the retry then needs too. */
  page?: boolean;
  children: (data: T) => ReactNode;
}): ReactNode {
  const { data, failed, retry } = usePart(part);
  if (data !== undefined) return children(data);
  if (!failed) return <Loading label={`Loading ${subject.toLowerCase()}`} />;
  const panel = (
    <ErrorPanel
      title={`${subject} could not load`}
      message="Check your connection and try again."
      onRetry={retry}
    />
  );
  return page ? <CardPage>{panel}</CardPage> : panel;
}
