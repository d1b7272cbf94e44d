import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const PAUSE_MS = 350;

export interface LiveTarget<V> {
  /** What is saved now, as text. */
  value: string;
  schema: z.ZodType<V, string>;
  /** Resolves to something truthy once saved, as `save` does. */
  onSave(value: V): Promise<object | boolean | undefined>;
}

export interface LiveDraft<V> {
  /** `text` is null while the field shows what is saved. */
  state: StoreApi<{ text: string | null; error?: string }>;
  type(text: string, target: LiveTarget<V>): void;
  /** Starts saving what is waiting, and says whether anything was. */
  flush(): boolean;
  /** Ends an edit. Text that could not be saved stays, with its error. */
  leave(): Promise<void>;
}

/** Saves text after each pause in typing. */
export function createLiveDraft<V>(): LiveDraft<V> {
  const state: LiveDraft<V>['state'] = createStore(() => ({ text: null }));
  let edit: { began: string; saved: string } | undefined;
  let waiting: (() => Promise<void>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving = Promise.resolve();

  async function settle(
    text: string,
    { schema, onSave }: LiveTarget<V>,
    current: { began: string; saved: string },
  ): Promise<void> {
    const error = schema.safeParse(text).error?.issues[0].message;
    state.setState({ error });
    // A bad value changes nothing, so whatever was saved on the way to it is taken back.
    const wanted = error ? current.began : text;
    const parsed = schema.safeParse(wanted);
    const before = current.saved;
    if (wanted === before || !parsed.success) return;
    current.saved = wanted;
    if (await onSave(parsed.data)) return;
    current.saved = before;
    if (state.getState().text === text) state.setState({ error: error ?? 'This was not saved' });
  }

  function flush(): boolean {
    if (!waiting) return false;
    clearTimeout(timer);
    saving = waiting();
    waiting = undefined;
    return true;
  }

  return {
    state,
    flush,

    type(text, target) {
      const current = (edit ??= { began: target.value, saved: target.value });
      state.setState({ text });
      waiting = () => settle(text, target, current);
      clearTimeout(timer);
      timer = setTimeout(flush, PAUSE_MS);
    },

    async leave() {
      flush();
      await saving;
      if (waiting || state.getState().error) return;
      edit = undefined;
      state.setState({ text: null });
    },
  };
}
