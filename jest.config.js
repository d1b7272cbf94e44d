const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@exodus',
  'color',
  'd3-',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@contract/(.*)$': '<rootDir>/contract/$1' },
  // The preset leaves out .mjs, which d3 ships.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
    '/react-native-reanimated/plugin/',
    '/@react-native/babel-preset/',
  ],
  setupFiles: ['<rootDir>/test/phone/support/device.ts'],
});

// On two cores, Jest would choose one worker.
module.exports = { maxWorkers: 2, testTimeout: 180_000, projects: [project('ios'), project('android')] };
