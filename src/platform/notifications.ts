import * as Notifications from 'expo-notifications';

import { createSerialQueue } from '@/lib/async/serial-queue';
import { type Reminder, REMINDER_SCREENS } from '@/lib/reminders/plan';

import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

const enqueue = createSerialQueue();

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** iOS reads a date trigger back as an interval, so the moment goes in the identifier, where it can be compared. */
function identifierOf({ id, at }: Reminder): string {
  return `${id}/${at}`;
}

async function isAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function schedule(reminders: readonly Reminder[]): Promise<void> {
  const wanted = reminders.length > 0 && (await isAllowed()) ? reminders : [];
  const missing = new Map(wanted.map((reminder) => [identifierOf(reminder), reminder]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (missing.get(identifier)?.body === content.body) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { title, body, opens, at }] of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { opens } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  }
}

export const notifier: Notifier | null = {
  isAllowed,

  async askPermission() {
    // Android asks only once there is a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  schedule: (reminders) => enqueue(() => schedule(reminders)),

  watchTaps(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const screen = REMINDER_SCREENS.find(
        (known) => known === response?.notification.request.content.data?.opens,
      );
      if (!screen) return;
      Notifications.clearLastNotificationResponse();
      listener(screen);
    }
    report(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
