import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import type { Coordinates } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';

export type PositionAccess = 'granted' | 'denied' | 'unasked';

/** A quick fix comes from the network alone on Android; a precise one from the satellites. */
export type FixKind = 'quick' | 'precise';

export interface Fix extends Coordinates {
  /** In metres. */
  accuracy: number;
}

type Failure = 'denied' | 'unavailable' | 'timeout';

const FAILURES: Record<number, Failure> = { 1: 'denied', 2: 'unavailable', 3: 'timeout' };

// Weather varies over kilometres.
const CLOSE_ENOUGH_METRES = 1000;

export const FIX_OPTIONS: Record<FixKind, GeolocationOptions> = {
  quick: { enableHighAccuracy: false, timeout: 10_000, maximumAge: MINUTE_MS },
  precise: { enableHighAccuracy: true, timeout: 20_000, maximumAge: MINUTE_MS },
};

export class PositionError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(
      failure === 'denied'
        ? "Location access is off. Allow it in your device's settings, or search or drop a pin."
        : "Can't find your position. Check that location is turned on, or search or drop a pin."
    );
    this.failure = failure;
  }
}

export const isDenial = (error: unknown): boolean =>
  error instanceof PositionError && error.failure === 'denied';

// iOS reports access that a parent or an employer has restricted as "unavailable".
const failureOf = ({ code, message }: { code: number; message: string }): Failure =>
  message.includes('not authorized') ? 'denied' : (FAILURES[code] ?? 'unavailable');

export function readFix(options: GeolocationOptions): Promise<Fix> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, accuracy: coords.accuracy }),
      error => reject(new PositionError(failureOf(error))),
      options
    )
  );
}

/**
 * Tries the other kind of fix if the first fails or is kilometres out. A remote site has no
 * network, and Android refuses a precise fix to someone who allowed only an approximate one.
 */
export async function readBestFix(first: FixKind): Promise<Fix> {
  const readOther = () => readFix(FIX_OPTIONS[first === 'quick' ? 'precise' : 'quick']);
  const fix = await readFix(FIX_OPTIONS[first]).catch(error =>
    isDenial(error) ? Promise.reject(error) : null
  );
  if (!fix) {
    return readOther();
  }
  const isRough = first === 'quick' && fix.accuracy > CLOSE_ENOUGH_METRES;
  return isRough ? readOther().catch(() => fix) : fix;
}
