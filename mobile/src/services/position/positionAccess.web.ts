import { FIX_OPTIONS, readFix, type PositionAccess } from './positionFix';

export async function getPositionAccess(): Promise<PositionAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' || state === 'denied' ? state : 'unasked';
}

/** A browser asks only when a position is wanted. */
export async function requestPositionAccess(): Promise<PositionAccess> {
  if ((await getPositionAccess()) === 'granted') {
    return 'granted';
  }
  return readFix(FIX_OPTIONS.quick).then(() => 'granted', getPositionAccess);
}

/** A browser always says what it allows, so there is nothing more to find out. */
export async function probePositionAccess(): Promise<void> {}
