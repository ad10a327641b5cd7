import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Coordinates, LocationProvider } from '../locationProvider';

const MAX_POSITION_AGE_MS = 60_000;
/** On iOS this includes the time for which the permission prompt is open. */
const POSITION_TIMEOUT_MS = 30_000;

/** The library's own request would ask for the precise location at each punch of a user who chose the approximate one. */
async function requestAndroidPermission(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

function getCurrentCoordinates(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      {
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        enableHighAccuracy: false,
      },
    );
  });
}

export function createNativeLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getCoordinates() {
      if (isAndroid && !(await requestAndroidPermission())) {
        return null;
      }
      return getCurrentCoordinates();
    },
  };
}
