import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { openDeviceStorage } from '@/platform/device-storage';

import { renderApp, restartApp } from './support/render-app';

jest.mock('@/components/inventory/deleted-screen', () => ({
  __esModule: true,
  default() {
    throw new Error('A faulty screen');
  },
}));

it('lets a guest in at the link that they opened, and remembers them', async () => {
  await renderApp({ guest: false, path: '/more' });
  fireEvent.press(screen.getByTestId('button-guest'));
  expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();

  await restartApp();
  expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
});

it('offers a retry when storage cannot be opened', async () => {
  await renderApp();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
  await restartApp();
  expect(screen.getByText('Your collection could not be opened')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
});

it('leaves a way back from a screen that crashes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ path: '/inventory' });
  fireEvent.press(await screen.findByTestId('button-open-deleted'));
  await screen.findByText(/Everything that you saved is still here/);
  logged.mockRestore();

  fireEvent.press(screen.getByTestId('button-back'));
  expect(await screen.findByRole('heading', { name: 'Inventory' })).toBeOnTheScreen();
});

it('keeps values in AsyncStorage and leaves no journal behind', async () => {
  await AsyncStorage.clear();
  const storage = await openDeviceStorage();
  const values = Object.entries({ 'unit/a': '1', 'unit/b': '2' });
  await storage.update([], () => new Map(values));

  expect(await storage.readPrefix('unit/')).toEqual(values);
  expect(await AsyncStorage.getAllKeys()).toEqual(['unit/a', 'unit/b']);
});
