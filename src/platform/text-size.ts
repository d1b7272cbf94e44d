/** A phone enlarges text itself, and says by how much in `fontScale`. */
export const BROWSER_TEXT_SCALE: number = 1;
