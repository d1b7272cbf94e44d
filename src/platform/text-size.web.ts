const USUAL_FONT_SIZE = 16;

/** The browser's font size setting as the page loads, where 2 is 200%. React Native for Web ignores it. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
