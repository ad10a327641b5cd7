import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocationProvider } from './nativeLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

test('uses the system provider, in the foreground only', () => {
  createNativeLocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
});

test('resolves to the coordinates of the position', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 24.1, longitude: 120.6 } }),
  );

  const coordinates = await createNativeLocationProvider().getCoordinates();

  expect(coordinates).toEqual({ lat: 24.1, lng: 120.6 });
});

test('requests a low-accuracy position', () => {
  createNativeLocationProvider().getCoordinates();

  expect(getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});

test('keeps the request open long enough to answer the permission prompt', () => {
  createNativeLocationProvider().getCoordinates();

  expect(getCurrentPosition.mock.lastCall[2].timeout).toBe(30_000);
});

test.each([
  ['PERMISSION_DENIED', 1],
  ['POSITION_UNAVAILABLE', 2],
  ['TIMEOUT', 3],
])('resolves to null on %s', async (_name, code) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code }),
  );

  expect(await createNativeLocationProvider().getCoordinates()).toBeNull();
});

describe('on Android', () => {
  const { ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  function mockPermission(isGranted: boolean, promptResult: string) {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    return jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_COARSE_LOCATION]: promptResult });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 24.1, longitude: 120.6 } }),
    );
  });
  afterEach(() => jest.restoreAllMocks());

  test('does not prompt again after the approximate location was allowed', async () => {
    const requestPermissions = mockPermission(true, 'granted');

    await createNativeLocationProvider().getCoordinates();

    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', { lat: 24.1, lng: 120.6 }],
    ['never_ask_again', null],
  ])('resolves the prompt result %s to %j', async (promptResult, expected) => {
    mockPermission(false, promptResult);

    expect(await createNativeLocationProvider().getCoordinates()).toEqual(
      expected,
    );
  });
});
