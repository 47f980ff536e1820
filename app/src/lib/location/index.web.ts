import {readPosition, type Located} from './position';

export type {Located};

export async function locate(): Promise<Located> {
  if (!('geolocation' in navigator)) return {status: 'unavailable'};
  return readPosition(navigator.geolocation);
}
