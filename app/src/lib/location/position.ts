export type Located =
  | {status: 'found'; lat: number; lng: number}
  | {status: 'denied'}
  | {status: 'unavailable'};

interface PositionSource {
  getCurrentPosition(
    onFound: (position: {
      coords: {latitude: number; longitude: number};
    }) => void,
    onError: (error: {code: number}) => void,
    options: {timeout: number; maximumAge: number},
  ): void;
}

const PERMISSION_DENIED = 1;

/** The phones' library and the browser share the W3C geolocation interface. */
export function readPosition(source: PositionSource): Promise<Located> {
  return new Promise(resolve =>
    source.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {timeout: 15_000, maximumAge: 60_000},
    ),
  );
}
