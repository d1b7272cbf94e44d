// A stand-in for the phone's notification centre, behind the calls that the app makes of expo-notifications.

const listeners = new Set<(response: object) => void>();
let lastResponse: object | null = null;

export const notificationCentre = {
  /** A list, so that anything scheduled twice shows. */
  scheduled: [],
  allowed: false,
  /** What the user says when asked. */
  answer: true,
  tap(request: object) {
    const response = { notification: { request } };
    lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: notificationCentre.allowed }),
  requestPermissionsAsync: jest.fn(async () => ({
    granted: (notificationCentre.allowed ||= notificationCentre.answer),
  })),
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.scheduled],
  scheduleNotificationAsync: jest.fn(async (request) => notificationCentre.scheduled.push(request)),
  async cancelScheduledNotificationAsync(id: string) {
    notificationCentre.scheduled = notificationCentre.scheduled.filter(({ identifier }) => identifier !== id);
  },
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
