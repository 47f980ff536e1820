import type * as MapboxModule from '@rnmapbox/maps';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {mapboxToken} from '../../../app.json';
import type {PlaceMapProps} from './types';

type Mapbox = typeof MapboxModule;

const STREET_ZOOM = 14;

let loading: Promise<Mapbox | null> | undefined;

/** Loaded late: its import throws if it is not linked, and a map with no token crashes. */
async function loadMapbox(): Promise<Mapbox> {
  // oxlint-disable-next-line typescript/no-require-imports
  const mapbox = require('@rnmapbox/maps') as Mapbox;
  await mapbox.setAccessToken(mapboxToken.trim());
  // On Android this builds a map, so it too must wait for the token.
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

function MapboxMap(props: PlaceMapProps): ReactElement | null {
  const {lat, lng, label, dark, pinColor, rimColor} = props;
  const [mapbox, setMapbox] = useState<Mapbox | null>(null);
  useEffect(() => {
    loading ??= loadMapbox().catch(() => null);
    void loading.then(setMapbox);
  }, []);
  if (!mapbox) return null;

  const {MapView, Camera, ShapeSource, CircleLayer, StyleURL} = mapbox;
  const coordinates = [lng, lat];
  return (
    <View className="h-40 overflow-hidden rounded-2xl">
      <MapView
        aria-label={label}
        style={{flex: 1}}
        styleURL={dark ? StyleURL.Dark : StyleURL.Street}
        // A texture can be clipped to the corners on Android.
        surfaceView={false}
        // The page around it scrolls.
        scrollEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}>
        <Camera
          centerCoordinate={coordinates}
          zoomLevel={STREET_ZOOM}
          animationMode="none"
        />
        <ShapeSource id="place" shape={{type: 'Point', coordinates}}>
          <CircleLayer
            id="pin"
            style={{
              circleRadius: 9,
              circleColor: pinColor,
              circleStrokeWidth: 3,
              circleStrokeColor: rimColor,
            }}
          />
        </ShapeSource>
      </MapView>
    </View>
  );
}

/** One place on a map. Null unless app.json has a `mapboxToken`. */
export const PlaceMap: ComponentType<PlaceMapProps> | null = mapboxToken.trim()
  ? MapboxMap
  : null;
