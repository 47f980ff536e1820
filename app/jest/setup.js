const {format} = require('node:util');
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

jest.mock('@testing-library/react-native', () => {
  const library = jest.requireActual('@testing-library/react-native');
  const {checkingStrings} = require('./strayStrings');
  library.configure({asyncUtilTimeout: 30_000});
  // The library replaces `screen` at each render, so its exports cannot be copied.
  return Object.create(library, {
    render: {value: checkingStrings(library.render)},
  });
});

// Each of these is a red error in a debug build.
const errors = [];
console.error = (...parts) => errors.push(new Error(format(...parts)));
afterEach(() => {
  const [first] = errors.splice(0);
  if (first) throw first;
});

require('../src/i18n');
