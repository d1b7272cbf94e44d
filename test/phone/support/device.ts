// Makes Jest's world as much like a phone's as Node allows.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  useNetworkState: jest.fn(() => ({ isConnected: true })),
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// On first load this library takes a global Buffer, which a phone lacks, to mean that Expo's TextDecoder is Node's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

jest.mock('expo-notifications', () => jest.requireActual('./notification-centre').expoNotifications);

const MISSING_IN_HERMES: [object, string[]][] = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat']],
  [globalThis, ['crypto', 'BroadcastChannel']],
];

for (const [owner, names] of MISSING_IN_HERMES) for (const name of names) Reflect.deleteProperty(owner, name);
