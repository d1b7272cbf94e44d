import type { Reminder, ReminderScreen } from '@/lib/reminders/plan';

/** A device's way of showing reminders while the app is closed. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if it will still ask. */
  askPermission(): Promise<boolean>;
  /** Leaves exactly these scheduled, or none without the permission. The last call wins. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap once, the one that started the app too. Returns the call that stops it. */
  watchTaps(listener: (screen: ReminderScreen) => void): () => void;
}
