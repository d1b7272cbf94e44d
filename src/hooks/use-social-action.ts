import { useState } from 'react';

import type { Api } from '@/services/api/client';
import { confirm, notify, type Question, reportFailure } from '@/services/feedback';

import { useApi, useApiCache } from './use-api';
import { useLinkState, useSessionState } from './use-session';
import { refreshSocial } from './use-social';

type Call<R> = (api: Api) => Promise<R>;

interface ActionOptions {
  /** Asked first, for what cannot be undone. */
  question?: Question;
  /** The snackbar's message. */
  done?: string;
  undo?: Call<unknown>;
}

interface SocialAction {
  /** Rejects with the server's refusal, for a form to show beside its field. */
  attempt<R>(call: Call<R>): Promise<R>;
  /** Resolves to false when nothing changed, having told the user why. */
  act(call: Call<unknown>, options?: ActionOptions): Promise<boolean>;
  busy: boolean;
}

/** Changes what only the server holds. It resolves once the screens show the change. */
export function useSocialAction(): SocialAction {
  const api = useApi();
  const cache = useApiCache();
  const store = useSessionState((state) => state.store);
  const link = useLinkState((state) => state.link);
  const [busy, setBusy] = useState(false);

  async function attempt<R>(call: Call<R>): Promise<R> {
    // The server can share, lend or show only what has synced.
    if (store.records.unsettled().waiting.length > 0) await link?.wake();
    // A refusal often means that the screen is out of date, so it too is followed by a refresh.
    return call(api).finally(() => refreshSocial(cache));
  }

  async function act(call: Call<unknown>, { question, done, undo }: ActionOptions = {}): Promise<boolean> {
    if (question && !(await confirm(question))) return false;
    setBusy(true);
    const worked = await attempt(call).then(() => true, reportFailure);
    setBusy(false);
    if (worked && done) notify(done, { undo: undo && (() => attempt(undo)) });
    return worked === true;
  }

  return { attempt, act, busy };
}
