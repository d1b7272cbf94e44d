import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatCode } from '@contract/api/codes';

import { deviceServices } from '@/services/device-services';
import { openDeviceSession } from '@/services/session/device-session';

import { createFakeApi } from '../support/fake-api';
import { renderApp, restartApp } from './support/render-app';

jest.mock('expo-secure-store', () => {
  const { getItem, setItem } = jest.requireMock('@react-native-async-storage/async-storage');
  return { getItemAsync: (key) => getItem(key), setItemAsync: (key, value) => setItem(key, value) };
});
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-camera', () => {
  const permission = [null, async () => ({ granted: true })];
  return { CameraView: jest.requireActual('react-native').View, useCameraPermissions: () => permission };
});
jest.mock('socket.io-client', () => ({
  io: () => jest.requireActual('socket.io-client').io('https://api.example', { autoConnect: false }),
}));

const services = { apiUrl: 'https://api.example' };
const ASH = { id: 'ash', displayName: 'Ash' };
const ANSWERS = {
  '/friends': { friends: [], incoming: [], outgoing: [], blocked: [] },
  '/borrow': [
    {
      id: 'loan',
      armyName: 'Tomb Host',
      friend: ASH,
      fromId: ASH.id,
      lenderId: ASH.id,
      status: 'pending',
      createdAt: '2024-03-05T12:00:00Z',
    },
  ],
};

/** Starts the app from a link, on a phone that is already signed in. */
async function startFromLink(path: string) {
  const server = createFakeApi();
  axios.defaults.adapter = async (config) =>
    config.url in ANSWERS
      ? { status: 200, headers: {}, data: ANSWERS[config.url], config }
      : server.adapter(config);
  await renderApp({ guest: false, services });

  const signedIn = await server.signIn();
  const session = await openDeviceSession(await deviceServices.openStorage(), services.apiUrl);
  await session.signIn(signedIn);
  session.close();
  await restartApp({ path, services });
  return signedIn.user;
}

it('copies, shares, shows and scans a friend code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { friendCode } = await startFromLink('/social');

  fireEvent.press(await screen.findByTestId('button-copy-code'));
  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(friendCode);

  fireEvent.press(screen.getByText('Share link'));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`\nhttps://api.example/invite/${friendCode}`),
  });

  fireEvent.press(screen.getByText('QR code'));
  const { value } = screen.UNSAFE_getByType(QRCode).props;
  expect(value).toMatch(new RegExp(`^\\w+://invite/${friendCode}$`));
  fireEvent.press(screen.getByText('Close'));

  fireEvent.press(screen.getByTestId('button-add-friend'));
  fireEvent.press(screen.getByText('Scan a QR code'));
  await screen.findByTestId('camera');
  fireEvent.press(screen.getByText('Send request'));
  fireEvent.press(await screen.findByText('Scan a QR code'));

  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { data: 'https://shop.example/offer' });
  expect(screen.getByText('That QR code is not from Sprueborn.')).toBeOnTheScreen();
  fireEvent(camera, 'barcodeScanned', { data: value });
  expect(await screen.findByDisplayValue(formatCode(friendCode))).toBeOnTheScreen();
});

it("opens a borrow request from a cold start, and keeps nothing of the friend's on the device", async () => {
  await startFromLink('/borrow/loan');
  expect(await screen.findByText('Ash offered to lend it')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept Tomb Host, with Ash' })).toBeOnTheScreen();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Tomb Host',
  );
});
