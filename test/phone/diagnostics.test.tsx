import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { onUncaughtError } from '@/platform/uncaught-errors';
import { diagnostics } from '@/services/diagnostics';

import { renderApp, restartApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/components/shell/more-screen', () => () => {
  throw new RangeError('Behind the boiler');
});

it('logs a crashed screen and a fatal error, and shares them without their messages', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ path: '/more' });
  fireEvent.press(await screen.findByText('Share diagnostics'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const report = await new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  expect(JSON.parse(report).incidents).toMatchObject([
    { event: 'screen.crashed', screen: '/more', faults: [{ name: 'RangeError' }] },
  ]);
  expect(report).not.toContain('boiler');

  const endApp = jest.fn(() => AsyncStorage.getItem('diagnostics'));
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(endApp);
  const setHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation(() => undefined);
  onUncaughtError((error) => diagnostics.record('app.crashed', error));
  setHandler.mock.lastCall[0](new TypeError(), true);
  await waitFor(() => expect(endApp).toHaveBeenCalledWith(expect.any(TypeError), true));
  expect(await endApp.mock.results[0].value).toContain('app.crashed');

  await restartApp({ path: '/diagnostics' });
  expect(await screen.findAllByTestId(/^row-incident-/)).toHaveLength(2);
});
