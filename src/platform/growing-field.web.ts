export const GROWS_WITH_TEXT: object = { fieldSizing: 'content' };
