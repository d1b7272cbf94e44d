const SETTLED_AFTER_MS = 3000;

/** Holds back a chore that would compete with the first screen and the preload of the rest. Returns a way to call it off. */
export function onceSettled(chore: () => void): () => void {
  const timer = setTimeout(chore, SETTLED_AFTER_MS);
  return () => clearTimeout(timer);
}
