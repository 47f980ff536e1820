import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {readPosition, type Located} from './position';

export type {Located};

/** Asks for permission if need be. It never rejects. */
export async function locate(): Promise<Located> {
  const answer = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ).catch(() => RESULTS.UNAVAILABLE);
  if (answer === RESULTS.UNAVAILABLE) return {status: 'unavailable'};
  if (answer !== RESULTS.GRANTED && answer !== RESULTS.LIMITED)
    return {status: 'denied'};
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return readPosition(Geolocation);
}
