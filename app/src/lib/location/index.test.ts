import Geolocation from '@react-native-community/geolocation';
import {request} from 'react-native-permissions';
import {locate} from '.';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const getPosition = jest.mocked(Geolocation.getCurrentPosition);
beforeEach(() => getPosition.mockReset());

it('finds the position once it is allowed to', async () => {
  getPosition.mockImplementation(found =>
    found({coords: {latitude: 53.8, longitude: -1.55}}),
  );
  expect(await locate()).toEqual({status: 'found', lat: 53.8, lng: -1.55});
});

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reads no position when permission is %s', async (answer, status) => {
  jest.mocked(request).mockResolvedValueOnce(answer);
  expect(await locate()).toEqual({status});
  expect(getPosition).not.toHaveBeenCalled();
});

it('reports a timeout as unavailable', async () => {
  getPosition.mockImplementation((_, failed) => failed({code: 3}));
  expect(await locate()).toEqual({status: 'unavailable'});
});
