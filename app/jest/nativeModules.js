// A new phone with every native library that the whole app loads.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener() {},
  removeListeners() {},
}));
jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(async () => null),
  setItem: async () => undefined,
  deleteItem: async () => true,
}));
jest.mock('react-native-blob-util', () => require('./disk').blobUtil);
jest.mock('@dr.pogodin/react-native-fs', () => require('./disk').fileSystem);
jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: () => ({id: 'back'}),
  useCameraPermission: () => ({hasPermission: true}),
}));
jest.mock('react-native-video', () => 'Video');
jest.mock('@sayem314/react-native-keep-awake', () => ({useKeepAwake() {}}));

// Only a user's action reaches these.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
