export async function shareLink(text: string, url: string): Promise<boolean> {
  if (!navigator.share) return false;
  return navigator.share({ text, url }).then(
    () => true,
    // Closing the sheet is an abort.
    ({ name }: Error) => name === 'AbortError',
  );
}
