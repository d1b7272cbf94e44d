const SHORTCUTS = {
  // An open dialog takes Escape, and a field undoes its own typing.
  escape: ({ key }: KeyboardEvent): boolean => key === 'Escape' && !document.querySelector('[aria-modal]'),
  undo: ({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): boolean =>
    key === 'z' && (ctrlKey || metaKey) && !shiftKey && !document.activeElement?.matches('input, textarea'),
};

/** Returns a way to stop. */
export function watchShortcut(name: keyof typeof SHORTCUTS, act: () => void): () => void {
  function listen(event: KeyboardEvent): void {
    if (!SHORTCUTS[name](event)) return;
    event.preventDefault();
    act();
  }
  document.addEventListener('keydown', listen, true);
  return () => document.removeEventListener('keydown', listen, true);
}
