import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import type { Pages } from '@/hooks/use-social';
import { describeFailure } from '@/services/feedback';

export function fetchMore(pages: Pages<unknown>): void {
  if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
}

/** Ends a paged list, for keyboards and for when scrolling to the end failed to bring the next page. */
export default function MoreButton({ pages }: { pages: Pages<unknown> }): ReactNode {
  if (!pages.hasNextPage) return null;
  return (
    <>
      {pages.isFetchNextPageError && <Notice tone="danger" message={describeFailure(pages.error)} />}
      <Button
        kind="outlined"
        label="Show more"
        busy={pages.isFetchingNextPage}
        onPress={() => fetchMore(pages)}
        testID="button-more"
      />
    </>
  );
}
