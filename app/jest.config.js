// Date must agree with the zone that jest/setup.js gives the phone.
process.env.TZ = 'Europe/London';

// Packages that ship ES modules or JSX only.
const untranspiled = [
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@hookform',
  'react-native',
  'react-redux',
  'nativewind',
  'immer',
  'uuid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // A cold Babel cache makes a file's first render slow.
  testTimeout: 30_000,
};
