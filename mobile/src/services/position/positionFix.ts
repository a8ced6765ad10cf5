import Geolocation from '@react-native-community/geolocation';
import type { Coordinates } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';

export type PositionAccess = 'granted' | 'denied' | 'unasked';

const PERMISSION_DENIED = 1;
// Weather varies over kilometres, so a quick, coarse fix is the right one.
const FIX_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: MINUTE_MS };

export class PositionError extends Error {
  readonly isDenied: boolean;

  constructor(isDenied: boolean) {
    super(
      isDenied
        ? "Location access is off. Allow it in your device's settings, or search or drop a pin."
        : "Can't find your position. Check that location is turned on, or search or drop a pin."
    );
    this.isDenied = isDenied;
  }
}

export function readFix(): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code }) => reject(new PositionError(code === PERMISSION_DENIED)),
      FIX_OPTIONS
    )
  );
}

export const isDenial = (error: unknown): boolean =>
  error instanceof PositionError && error.isDenied;
