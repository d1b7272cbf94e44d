import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { NO_REMINDERS } from '@/lib/reminders/choices';
import { notifier } from '@/platform/notifications';
import { createRecord } from '@/repositories/records';
import { scheduleReminders } from '@/services/reminders';

import { openWorkspace, WARRIORS } from '../support/workspace';
import { expoNotifications, notificationCentre as centre } from './support/notification-centre';
import { renderApp, restartApp } from './support/render-app';

const turn = async (name: RegExp) => fireEventAsync.press(await screen.findByRole('switch', { name }));
const seed = (workspace) => createRecord(workspace, 'ownedUnit', WARRIORS);

beforeEach(() => {
  Object.assign(centre, { scheduled: [], allowed: false, answer: true });
  jest.clearAllMocks();
});

it('asks when the first reminder is turned on, schedules none twice, and ends them with their cause', async () => {
  let id;
  await renderApp({
    path: '/settings',
    tier: 'hero',
    seed: async (workspace) => (id = (await seed(workspace)).result),
  });
  expect(expoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await turn(/Weekly painting nudge/);
  await waitFor(() => expect(centre.scheduled.length).toBeGreaterThanOrEqual(7));
  const planned = [...centre.scheduled];
  expect(planned[0]).toMatchObject({
    content: { title: 'Time to pick up a brush', body: expect.stringContaining('10 models left') },
    trigger: { type: 'date', channelId: 'reminders' },
  });

  await restartApp({ path: '/faction/necrons', tier: 'hero' });
  fireEvent.press(await screen.findByTestId(`chip-status-${id}`));
  const finish = await screen.findByTestId('button-move-finished');
  expect(centre.scheduled).toEqual(planned);
  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(planned.length);
  fireEvent.press(finish);
  await waitFor(() => expect(centre.scheduled).toEqual([]));
});

it('explains a refusal, schedules once it is lifted, and opens the screen of a tapped reminder', async () => {
  centre.answer = false;
  await renderApp({ path: '/settings' });
  await turn(/Budget check-ins/);
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(centre.scheduled).toEqual([]);

  centre.allowed = true;
  await restartApp({ path: '/settings' });
  await waitFor(() => expect(centre.scheduled.length).toBeGreaterThanOrEqual(4));
  expect(screen.queryByText('Notifications are off')).toBeNull();
  act(() => centre.tap(centre.scheduled[0]));
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('leaves none behind when they are turned off while a plan is under way', async () => {
  centre.allowed = true;
  const workspace = await openWorkspace();
  await Promise.all([
    scheduleReminders(notifier, workspace, { ...NO_REMINDERS, kinds: ['budget'] }),
    scheduleReminders(notifier, workspace, NO_REMINDERS),
  ]);
  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalled();
  expect(centre.scheduled).toEqual([]);
});

it('follows the tap that started the app, once', async () => {
  centre.tap({ content: { data: { opens: 'budget' } } });
  await renderApp({ tier: 'hero' });
  expect(await screen.findByText(/^No budget for/)).toBeOnTheScreen();
  expect(expoNotifications.getLastNotificationResponse()).toBeNull();
});
