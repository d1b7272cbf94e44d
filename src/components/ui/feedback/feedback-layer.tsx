import { type ReactNode, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import { feedback, type Notice } from '@/services/feedback';

import DialogFrame from '../dialog-frame';
import { layers, useLayer } from '../layers';
import Text from '../text';
import Snackbar from './snackbar';
import UpgradePrompt from './upgrade-prompt';

function Feedback({ skip }: { skip: Notice | null }): ReactNode {
  const { notice, questions, refusal } = useStore(feedback);
  const [question] = questions;
  // What was changed is drawn first, and the snackbar that reports it just after.
  const isDue = useDeferredValue(notice !== null);
  return (
    <>
      {isDue && notice && notice !== skip && <Snackbar notice={notice} />}
      {question && (
        <DialogFrame
          title={question.title}
          dismissLabel={question.cancelLabel}
          onClose={() => question.answer(false)}
          action={{
            label: question.confirmLabel,
            destructive: question.destructive,
            onPress: () => question.answer(true),
          }}
          testID="dialog-confirm"
        >
          <Text>{question.message}</Text>
        </DialogFrame>
      )}
      {refusal && !question && <UpgradePrompt refusal={refusal} />}
    </>
  );
}

/**
 * Every screen and dialog has one, and only the topmost draws. A snackbar would hide under an open dialog,
 * and iOS opens a second modal only from inside the first.
 */
export default function FeedbackLayer({ host }: { host: 'screen' | 'dialog' }): ReactNode {
  const id = useLayer(host);
  const topmost = useStore(layers, ({ screen, dialog }) => (dialog.at(-1) ?? screen.at(-1)) === id);
  // A snackbar from before a dialog opened is not about it, and would only cover its title.
  const [earlier] = useState(() => (host === 'dialog' ? feedback.getState().notice : null));
  return topmost && <Feedback skip={earlier} />;
}
