import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { deviceStorage } from '../device/deviceStorage';
import { readFix, type PositionAccess, type PositionError } from './positionFix';

// The library cannot read iOS's permission, nor Android tell "denied" from "never asked".
const LAST_ANSWER_KEY = 'position-access';

// With access, iOS gives its last position at once. A timeout this long means that it has none.
const PROBE_OPTIONS = { enableHighAccuracy: false, timeout: 5000, maximumAge: 0 };
// Long enough for the person to read the system's question.
const WHILE_ASKING_OPTIONS = { ...PROBE_OPTIONS, timeout: 30_000 };

// After "Allow Once" has lapsed, iOS neither refuses nor answers.
const ACCESS_SHOWN_BY = { denied: 'denied', unavailable: 'granted', timeout: 'unasked' } as const;

// Reading a position must never be what raises the system's question.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

async function remember(answer: PositionAccess): Promise<PositionAccess> {
  await deviceStorage.setItem(LAST_ANSWER_KEY, answer);
  return answer;
}

const probe = (): Promise<PositionAccess> =>
  readFix(PROBE_OPTIONS).then(
    () => 'granted',
    (error: PositionError) => ACCESS_SHOWN_BY[error.failure]
  );

/** Answers at once, which on iOS means from memory. */
export async function getPositionAccess(): Promise<PositionAccess> {
  const lastAnswer = await deviceStorage.getItem(LAST_ANSWER_KEY);
  const isGranted =
    Platform.OS === 'android'
      ? await PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION')
      : lastAnswer === 'granted';
  if (isGranted) {
    return 'granted';
  }
  // A grant that is gone was "Only this time", and can be asked for again.
  return lastAnswer === 'denied' ? 'denied' : 'unasked';
}

/** Finds out, with no prompt, whether a grant has lapsed or was changed in the system's settings. */
export async function probePositionAccess(): Promise<void> {
  if (Platform.OS === 'ios' && (await deviceStorage.getItem(LAST_ANSWER_KEY)) !== null) {
    await remember(await probe());
  }
}

export function requestPositionAccess(): Promise<PositionAccess> {
  return new Promise<PositionAccess>(resolve => {
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('denied')
    );
    if (Platform.OS === 'ios') {
      // iOS calls back only when the permission changes. A fix reveals one that was settled before.
      readFix(WHILE_ASKING_OPTIONS).then(
        () => resolve('granted'),
        (error: PositionError) => resolve(ACCESS_SHOWN_BY[error.failure])
      );
    }
  }).then(remember);
}
