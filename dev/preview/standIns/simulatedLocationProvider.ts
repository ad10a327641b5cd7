import type { LocationProvider } from '../../../src/device/locationProvider';
import { getPhoneSettings } from '../phoneSettings';

const FACTORY_COORDINATES = { lat: 24.1618, lng: 120.6042 };

export const simulatedLocationProvider: LocationProvider = {
  async getCoordinates() {
    switch (getPhoneSettings().locationPermission) {
      case 'granted':
        return FACTORY_COORDINATES;
      case 'denied':
        return null;
      case 'noResponse':
        return new Promise(() => {});
    }
  },
};
