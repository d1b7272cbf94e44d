import type { ReactNode } from 'react';

import { describeFailure } from '@/services/feedback';

import Button from './button';
import EmptyPanel from './empty-panel';

/** Shows `message`, or else what `error` says. */
export default function ErrorPanel({
  title = 'Something went wrong',
  error,
  message,
  onRetry,
}: {
  title?: string;
  error?: unknown;
  message?: string;
  onRetry?: () => void;
}): ReactNode {
  return (
    <EmptyPanel
      icon="alert-outline"
      tone="danger"
      title={title}
      message={message ?? describeFailure(error)}
      testID="panel-error"
    >
      {onRetry && <Button label="Try again" onPress={onRetry} testID="button-retry" />}
    </EmptyPanel>
  );
}
