require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// A British phone, whatever the machine's own language.
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock/jest'),
  getLocales: jest.fn(() => [
    {languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB', isRTL: false},
  ]),
  getCountry: jest.fn(() => 'GB'),
  getCurrencies: jest.fn(() => ['GBP']),
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: jest.fn(() => true),
  usesMetricSystem: jest.fn(() => true),
}));

require('../src/i18n');
