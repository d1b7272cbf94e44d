import { createStore } from 'zustand/vanilla';

import { type Refusal, TierError } from '@contract/tiers';

import type { IncidentEvent } from '@/lib/diagnostics/incidents';

import { ApiError } from './api/api-error';
import { diagnostics } from './diagnostics';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface Notice {
  message: string;
  failure?: boolean;
  undo?(): Promise<unknown>;
  action?: NoticeAction;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  notice: Notice | null;
  questions: (Question & { answer(agreed: boolean): void })[];
  refusal: Refusal | null;
  /** What came of the refusal, when it does not answer something that the user just did. */
  refusalOutcome?: string;
}

const READING_MS = 4000;
const ACTING_MS = 9000;

/** What the app is telling or asking the user. `FeedbackLayer` draws it. */
export const feedback = createStore<Feedback>(() => ({ notice: null, questions: [], refusal: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export function dismissNotice(): void {
  clearTimeout(expiry);
  feedback.setState({ notice: null });
}

/** Shows a snackbar in place of the last one. */
export function notify(message: string, options: Omit<Notice, 'message'> = {}): void {
  clearTimeout(expiry);
  expiry = setTimeout(
    dismissNotice,
    options.undo || options.action || options.failure ? ACTING_MS : READING_MS,
  );
  feedback.setState({ notice: { message, ...options } });
}

/** Asks a yes-or-no question. Questions wait their turn. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const asked = {
      ...question,
      answer(agreed: boolean): void {
        feedback.setState(({ questions }) => ({ questions: questions.filter((other) => other !== asked) }));
        resolve(agreed);
      },
    };
    feedback.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

export function promptUpgrade(refusal: Refusal, refusalOutcome?: string): void {
  feedback.setState({ refusal, refusalOutcome });
}

export function dismissUpgrade(): void {
  feedback.setState({ refusal: null });
}

export function describeFailure(error: unknown): string {
  return (error instanceof Error && error.message) || 'Something went wrong. Please try again.';
}

function report(event: IncidentEvent, error: unknown): void {
  if ((error instanceof TierError || error instanceof ApiError) && error.refusal)
    return promptUpgrade(error.refusal);
  notify(describeFailure(error), { failure: true });
  void diagnostics.record(event, error);
}

/** Shows the upgrade prompt for a tier's refusal. Any other error is shown by its message, and logged. */
export function reportFailure(error: unknown): void {
  report('action.failed', error);
}

export function reportFailedWrite(error: unknown): void {
  report('write.failed', error);
}
