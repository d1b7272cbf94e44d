let takers: (() => void)[] = [];

// An older browser has no Navigation API. None lets a page take Back twice without a tap or a key in between.
window.navigation?.addEventListener('navigate', (event) => {
  const { navigationType, destination, userInitiated, cancelable } = event;
  const goesBack = navigationType === 'traverse' && destination.index < (navigation.currentEntry?.index ?? 0);
  const onBack = takers.at(-1);
  if (!onBack || !goesBack || !userInitiated || !cancelable) return;
  event.preventDefault();
  onBack();
});

export function takeBackButton(onBack: () => void): () => void {
  takers = [...takers, onBack];
  return () => {
    takers = takers.filter((taker) => taker !== onBack);
  };
}
