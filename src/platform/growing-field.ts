/** The style that lets a field of several lines grow with its text, as a phone's does already. */
export const GROWS_WITH_TEXT: object = {};
