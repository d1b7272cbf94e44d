/** A phone has the back button, and Undo within a thumb's reach. */
export function watchShortcut(_name: 'escape' | 'undo', _act: () => void): () => void {
  return () => undefined;
}
