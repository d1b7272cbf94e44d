import type { ComponentProps, ReactNode } from 'react';

import DialogFrame from './dialog-frame';
import FeedbackLayer from './feedback/feedback-layer';
import { InDialogContext } from './layers';

/** The one dialog shell. It is open for as long as it is mounted. */
export default function Dialog(props: Omit<ComponentProps<typeof DialogFrame>, 'overlay'>): ReactNode {
  return (
    <InDialogContext value={true}>
      <DialogFrame {...props} overlay={<FeedbackLayer host="dialog" />} />
    </InDialogContext>
  );
}
