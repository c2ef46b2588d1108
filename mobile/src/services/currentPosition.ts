import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Coordinates } from '../adapters/types';

const POSITION_TIMEOUT_MS = 20_000;

/** Resolves to null if the permission is denied. Rejects if location services are off or find no position. */
export async function requestCurrentPosition(): Promise<Coordinates | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  // getCurrentPositionAsync has no timeout, and indoors it can wait indefinitely.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}
