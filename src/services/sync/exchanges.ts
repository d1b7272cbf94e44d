import type { PullAnswer } from '@contract/api/sync.schema';

import type { RecordStore, Rewrite } from '@/db/record-store';

import { saveAnswer, savedCursor } from './cursor';

/** Makes one request from the newest cursor. `settle` says what its answer makes of the records. */
export type Exchange = <A extends PullAnswer>(
  request: (since: string | undefined) => Promise<A>,
  settle: (answer: A) => Rewrite[],
) => Promise<A>;

/**
 * Runs exchanges one after another, and saves each answer while the next request is on its way.
 * Every answer is saved before this resolves. If one cannot be, the next is dropped like a lost reply.
 */
export async function withExchanges<R>(
  store: RecordStore,
  run: (exchange: Exchange) => Promise<R>,
): Promise<R> {
  let cursor = savedCursor(store);
  let unsaved: (() => Promise<void>) | undefined;

  async function saveLast(): Promise<void> {
    const save = unsaved;
    unsaved = undefined;
    await save?.();
  }

  const exchange: Exchange = async (request, settle) => {
    const asked = { since: cursor, sentAt: store.deviceTime() };
    const [answering, saving] = [request(asked.since), saveLast()];
    await Promise.allSettled([answering, saving]);
    await saving;
    const answer = await answering;
    cursor = answer.cursor;
    unsaved = () => saveAnswer(store, asked, answer, settle(answer));
    return answer;
  };

  return run(exchange).finally(saveLast);
}
