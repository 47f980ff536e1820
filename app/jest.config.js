// Date must agree with the zone that jest/setup.js gives the phone.
process.env.TZ = 'Europe/London';

// Packages that ship ES modules or JSX only.
const untranspiled = [
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@sayem314',
  '@reduxjs',
  '@hookform',
  'react-native',
  'react-redux',
  'nativewind',
  'immer',
  'uuid',
  'standard-navigation',
];

const shared = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/jest'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transform: {
    // The first pattern replaces the preset's own.
    '^.+\\.(js|ts|tsx)$': '<rootDir>/jest/transform.js',
    '\\.mjs$': '<rootDir>/jest/transform.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  projects: [
    // Projects with one id would share a resolver, and so run as one system.
    {...shared, id: 'physio-ios', displayName: 'ios'},
    {
      ...shared,
      id: 'physio-android',
      displayName: 'android',
      // Resolves each module to its Android file, React Native's own too.
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: ['<rootDir>/jest/screens.test.tsx'],
    },
  ],
  // A cold Babel cache makes a file's first render slow.
  testTimeout: 120_000,
};
