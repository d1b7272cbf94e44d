import { createStore } from 'zustand/vanilla';

interface OfflineCopy {
  /** The browser holds every file of the app. */
  isReady: boolean;
  /** The browser has promised not to clear this site's storage by itself. */
  isDurable: boolean;
  /** A newer release than this tab's is on the device. */
  hasUpdate: boolean;
}

/** The browser's copy of the web app. On a phone it never changes. */
export const offlineCopy = createStore<OfflineCopy>(() => ({
  isReady: false,
  isDurable: false,
  hasUpdate: false,
}));
