import Geolocation from '@react-native-community/geolocation';
import type { LocationProvider } from '../locationProvider';

const MAX_POSITION_AGE_MS = 60_000;

export function createNativeLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    getCoordinates: timeoutMs =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          {
            timeout: timeoutMs,
            maximumAge: MAX_POSITION_AGE_MS,
            enableHighAccuracy: false,
          },
        );
      }),
  };
}
