import type { Notifier } from './notifier';

/** A closed page can show nothing, so the web has its reminders inside the app. */
export const notifier: Notifier | null = null;
