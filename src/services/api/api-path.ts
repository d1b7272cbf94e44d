/** A path whose values each stay one segment, though they come from a link or another user's device. */
export function apiPath(parts: TemplateStringsArray, ...values: string[]): string {
  // A browser resolves these as folders, however they are escaped.
  if (values.some((value) => /^\.{0,2}$/.test(value)))
    throw new Error('This link is not one of Sprueborn’s.');
  return String.raw(parts, ...values.map(encodeURIComponent));
}
