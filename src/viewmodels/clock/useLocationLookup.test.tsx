import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DependenciesContext } from '../../context/DependenciesContext';
import type { Dependencies } from '../../device/dependencies';
import type { LocationProvider } from '../../device/locationProvider';
import { LOCATION_TIMEOUT_MS, useLocationLookup } from './useLocationLookup';

const COORDINATES = { lat: 24.1, lng: 120.6 };

function renderLookup(getCoordinates: LocationProvider['getCoordinates']) {
  const dependencies = { locationProvider: { getCoordinates } } as Dependencies;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  );
  const { result } = renderHook(useLocationLookup, { wrapper });
  act(() => result.current.startLookup());
  return result;
}

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to null at the timeout', async () => {
  const lookup = renderLookup(() => new Promise(() => {}));
  const coordinates = lookup.current.waitForCoordinates();

  await advanceTime(LOCATION_TIMEOUT_MS);

  expect(await coordinates).toBeNull();
});

test('resolves to null when the provider rejects', async () => {
  const lookup = renderLookup(() => Promise.reject(new Error('No provider')));

  await advanceTime(0);

  expect(await lookup.current.waitForCoordinates()).toBeNull();
});

test('uses a position that follows the timeout', async () => {
  const delayMs = LOCATION_TIMEOUT_MS * 2;
  const lookup = renderLookup(
    () =>
      new Promise(resolve => setTimeout(() => resolve(COORDINATES), delayMs)),
  );

  await advanceTime(delayMs);

  expect(await lookup.current.waitForCoordinates()).toEqual(COORDINATES);
});
