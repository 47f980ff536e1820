import {render, screen} from '@testing-library/react-native';
import {PlaceMap} from './index';

const mockSettings = {mapboxToken: 'pk.test'};
const mockCalls: unknown[] = [];

jest.mock('../../../app.json', () => ({
  get mapboxToken() {
    // The import above reads it before this file's constants exist.
    return mockSettings?.mapboxToken ?? 'pk.test';
  },
}));
jest.mock('@rnmapbox/maps', () => {
  mockCalls.push('loaded');
  return {
    setAccessToken: async (token: string) => mockCalls.push({token}),
    setTelemetryEnabled: (telemetry: boolean) => mockCalls.push({telemetry}),
    StyleURL: {Street: 'street', Dark: 'dark'},
    MapView: 'MapView',
    Camera: 'Camera',
    ShapeSource: 'ShapeSource',
    CircleLayer: 'CircleLayer',
  };
});

test('with no token there is no map, and the library is never loaded', () => {
  mockSettings.mapboxToken = ' ';
  jest.isolateModules(() => expect(require('./index').PlaceMap).toBeNull());
  mockSettings.mapboxToken = 'pk.test';
  expect(mockCalls).toEqual([]);
});

test('the map is drawn once the token is set and telemetry is off', async () => {
  const Map = PlaceMap!;
  const look = {dark: true, pinColor: 'blue', rimColor: 'white'};
  render(<Map lat={53.8} lng={-1.55} label="Practice" {...look} />);

  const map = await screen.findByLabelText('Practice');
  expect(mockCalls).toEqual(['loaded', {token: 'pk.test'}, {telemetry: false}]);
  expect(map.props.styleURL).toBe('dark');
  expect(map.findByProps({id: 'place'}).props.shape.coordinates).toEqual([
    -1.55, 53.8,
  ]);
});
