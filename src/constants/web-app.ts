// What the web build, the page and the API have to agree on.

/** A file whose name holds a hash of its content, and which therefore never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

export const WORKER_FILE = 'sw.js';

/** Holds the files of the release before an update, for tabs that still run it. */
export const PREVIOUS_RELEASE_CACHE = 'previous-release';

/** The localStorage key of the chosen skin's page style, which the page applies before the app has loaded. */
export const PAGE_LOOK_KEY = 'page-look';

export const SPLASH_ID = 'splash';
