import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import { usePreference } from '@/hooks/use-preference';
import { useStoreQuery } from '@/hooks/use-records';
import { counted } from '@/lib/text/counted';
import { notify, reportFailure } from '@/services/feedback';
import { textPreference } from '@/services/preferences';

const seenPreference = textPreference('set-aside-seen');

/** Reports stored values that could not be read, until it is dismissed or another is found. */
export default function SetAsideNotice(): ReactNode {
  const setAside = useStoreQuery((store) => store.setAside);
  const [seen, setSeen] = usePreference(seenPreference);
  const keys = setAside
    .map(({ key }) => key)
    .sort()
    .join();
  if (keys === '' || keys === seen) return null;

  function copy(): void {
    setStringAsync(JSON.stringify(setAside, null, 2)).then(
      (copied) =>
        notify(copied ? 'Copied the unreadable data' : 'The clipboard is not available', {
          failure: !copied,
        }),
      reportFailure,
    );
  }

  return (
    <Notice
      tone="warning"
      title={`${counted(setAside.length, 'saved record')} could not be read`}
      message="The damaged data has been set aside, not deleted. Everything else opened as usual."
      action={{ label: 'Copy data', onPress: copy }}
      onDismiss={() => setSeen(keys)}
      testID="notice-set-aside"
    />
  );
}
