import type { Committed, Workspace } from '@/repositories/commit';
import { type NoticeAction, notify, reportFailedWrite } from '@/services/feedback';

import { useWorkspace } from './use-workspace';

interface SaveOptions<R> {
  /** The snackbar's message. Without one, and without `undo`, a save is silent. */
  done?: string | ((result: R) => string);
  undo?: boolean;
  action?: NoticeAction | ((result: R) => NoticeAction | undefined);
}

/** Resolves to undefined when nothing was saved, having told the user why. */
export type Save = <R>(
  write: (workspace: Workspace) => Promise<Committed<R>>,
  options?: SaveOptions<R>,
) => Promise<Committed<R> | undefined>;

function announce<R>(committed: Committed<R>, { done, undo, action }: SaveOptions<R>): void {
  if (!done && !undo) return;
  notify(typeof done === 'function' ? done(committed.result) : (done ?? 'Saved'), {
    undo: undo ? committed.undo : undefined,
    action: typeof action === 'function' ? action(committed.result) : action,
  });
}

function saveTo(workspace: Workspace): Save {
  return async (write, options = {}) => {
    try {
      const committed = await write(workspace);
      announce(committed, options);
      return committed;
    } catch (error) {
      reportFailedWrite(error);
      return undefined;
    }
  };
}

export function useSave(): Save {
  return saveTo(useWorkspace());
}
