import { createStore } from 'zustand/vanilla';

/** A part of the catalogue, or of the app's code, that is loaded when it is first needed, and then kept. */
export interface Part<T> {
  /** After a failure, the next call tries again. */
  load(): Promise<T>;
  /** Undefined until it has loaded. */
  peek(): T | undefined;
  /** Tells a listener when it has loaded, whoever asked for it. */
  subscribe(listener: () => void): () => void;
}

export function definePart<T>(read: () => Promise<T>): Part<T> {
  const loaded = createStore<{ value?: T }>(() => ({}));
  let loading: Promise<T> | undefined;

  function keep(value: T): T {
    loaded.setState({ value });
    return value;
  }

  function forget(error: unknown): never {
    loading = undefined;
    throw error;
  }

  return {
    load: () => (loading ??= read().then(keep, forget)),
    peek: () => loaded.getState().value,
    subscribe: loaded.subscribe,
  };
}
