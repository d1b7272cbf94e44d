/** A phone moves its own focus, and needs no marks. */
export const SCREEN_MARK: object = {};
