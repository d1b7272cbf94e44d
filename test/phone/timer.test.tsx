import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { startingProgress } from '@contract/records/unit-progress';

import { commit } from '@/repositories/commit';

import { WARRIORS } from '../support/workspace';
import { renderApp, restartApp } from './support/render-app';

const SESSIONS = '/workbench?tab=sessions';
const mockWakeLocks = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: (tag: string) =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLocks.add(tag);
      return () => mockWakeLocks.delete(tag);
    }, [tag]),
}));

it('keeps the screen awake while a timer runs, and logs it after a restart', async () => {
  const squad = { ...WARRIORS, ...startingProgress('painting', 10) };
  await renderApp({
    path: SESSIONS,
    seed: (workspace) => commit(workspace, (draft) => draft.put('ownedUnit', 'squad', squad)),
  });
  fireEvent.press(await screen.findByRole('switch', { name: /Keep the screen awake/ }));
  fireEvent.press(screen.getByTestId('picker-subject'));
  fireEvent.press(await screen.findByText('Necron Warriors'));
  expect(mockWakeLocks.size).toBe(0);

  fireEvent.press(screen.getByTestId('button-start-timer'));
  await screen.findByTestId('bar-timer');
  await waitFor(() => expect(mockWakeLocks.size).toBe(1));
  const startedAt = Date.now();

  await restartApp({ path: SESSIONS });
  jest.setSystemTime(startedAt + 95 * 60_000);
  const bar = within(await screen.findByTestId('bar-timer'));
  expect(await bar.findByText(/^1:35:\d\d$/)).toBeOnTheScreen();
  expect(bar.getByText('Necron Warriors')).toBeOnTheScreen();

  expect(mockWakeLocks.size).toBe(1);
  fireEvent.press(bar.getByTestId('button-stop'));
  fireEvent.press(await screen.findByTestId('button-save'));
  expect(await screen.findByText('1 h 35 min logged')).toBeOnTheScreen();
  expect(screen.queryByTestId('bar-timer')).toBeNull();
  expect(mockWakeLocks.size).toBe(0);
});
