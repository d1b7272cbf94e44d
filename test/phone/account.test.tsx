import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createRecord } from '@/repositories/records';

import { createFakeApi } from '../support/fake-api';
import { WARRIORS } from '../support/workspace';
import { renderApp, restartApp } from './support/render-app';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('socket.io-client', () => ({
  io: (url, options) => jest.requireActual('socket.io-client').io(url, { ...options, autoConnect: false }),
}));

const services = { apiUrl: 'https://api.example' };
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const IDENTITY_TOKEN = `header.${Buffer.from(JSON.stringify({ sub: '001', name: 'Zoë ~?>' })).toString('base64url')}.signature`;

let requests;

beforeEach(() => {
  const server = createFakeApi();
  requests = [];
  axios.defaults.adapter = (config) => (requests.push(config), server.adapter(config));
  mockKeychain.clear();
});

/** Answers the browser that the app opens, and resolves to the address that it was sent to. */
function browserReturns(fragmentFor: (state: string) => string, meanwhile = async () => {}) {
  return new Promise<URL>((resolve) => {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (address, returnUrl) => {
      const url = new URL(address);
      resolve(url);
      await meanwhile();
      return { type: 'success', url: `${returnUrl}#${fragmentFor(url.searchParams.get('state'))}` };
    });
  });
}

const bodySentTo = (path) => JSON.parse(requests.find(({ url }) => url === path).data);

it("signs a guest in through the phone's browser, keeps the token in the keychain alone, and signs out", async () => {
  await renderApp({
    path: '/settings',
    services,
    seed: (workspace) => createRecord(workspace, 'ownedUnit', WARRIORS),
  });
  const opened = browserReturns(
    (state) => `state=${state}&id_token=${IDENTITY_TOKEN}`,
    // Android also hands the return address to the router.
    async () => act(() => router.push('/signed-in')),
  );
  fireEvent.press(await screen.findByTestId('button-apple'));
  expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
  expect(await screen.findByText('Synced')).toBeOnTheScreen();

  const { origin, pathname, searchParams } = await opened;
  expect(origin + pathname).toBe('https://api.example/auth/apple/start');
  expect(searchParams.get('redirect_uri')).toMatch(/^\w+:\/\/signed-in$/);
  expect(searchParams.get('nonce')).toBe(sha256(bodySentTo('/auth/session').secret));
  expect(bodySentTo('/sync/upload').records).toContainEqual(expect.objectContaining({ type: 'ownedUnit' }));

  const [[key, token]] = mockKeychain;
  expect(key).toMatch(/^[\w.-]+$/);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await restartApp({ path: '/settings', services });
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByTestId('button-confirm'));
  expect(await screen.findByTestId('button-guest')).toBeOnTheScreen();
  await waitFor(() => expect(mockKeychain.size).toBe(0));
});

it('takes no identity from a return that it did not ask for', async () => {
  await renderApp({ guest: false, services });
  void browserReturns(() => `state=another&id_token=${IDENTITY_TOKEN}`);
  fireEvent.press(screen.getByTestId('button-google'));
  expect(await screen.findByText(/Google did not finish signing you in/)).toBeOnTheScreen();
  expect(requests.map(({ url }) => url)).not.toContain('/auth/session');
});

it('says so in a build that has no server', async () => {
  await renderApp({ guest: false, services: { apiUrl: null } });
  expect(screen.getByText('This build has no server, so it cannot sign in.')).toBeOnTheScreen();
  expect(screen.getByTestId('button-apple')).toBeDisabled();
});
