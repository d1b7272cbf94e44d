/** A part of the catalogue that is loaded when it is first needed, and then kept. */
export interface Part<T> {
  /** After a failure, the next call tries again. */
  load(): Promise<T>;
  /** Undefined until it has loaded. */
  peek(): T | undefined;
}

export function definePart<T>(read: () => Promise<T>): Part<T> {
  let loaded: T | undefined;
  let loading: Promise<T> | undefined;
  return {
    peek: () => loaded,
    load: () =>
      (loading ??= read().then(
        (value) => (loaded = value),
        (error: unknown) => {
          loading = undefined;
          throw error;
        },
      )),
  };
}
