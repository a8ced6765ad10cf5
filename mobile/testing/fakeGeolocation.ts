// Behaves as @react-native-community/geolocation's RNCGeolocation.mm, GeolocationModule.java and
// AndroidLocationManager.java do with `skipPermissionRequests`, a hundred times faster.
import { PermissionsAndroid, Platform } from 'react-native';

const SPEED = 100;
const DENIED = { code: 1, message: 'User denied access to location services.' };
const NO_PROVIDER = { code: 2, message: 'No location provider available.' };
const TIMED_OUT = { code: 3, message: 'Location request timed out' };

type Permission = 'undetermined' | 'denied' | 'approximate' | 'precise';
type Coords = { latitude: number; longitude: number; accuracy: number };
type Callback = (result?: unknown) => void;

const newPhone = () => ({
  /** Set it back to `undetermined` to let "Allow Once" lapse. */
  permission: 'undetermined' as Permission,
  /** What the person chooses when the system asks. */
  answer: 'denied' as Permission,
  prompts: 0,
  networkFix: null as Coords | null,
  satelliteFix: null as Coords | null,
});

export const phonePosition = newPhone();

const isAllowed = () => ['approximate', 'precise'].includes(phonePosition.permission);

function requestAuthorization(granted: Callback, refused: Callback) {
  const { permission, answer } = phonePosition;
  if (permission === 'undetermined') {
    Object.assign(phonePosition, { permission: answer, prompts: phonePosition.prompts + 1 });
  } else if (Platform.OS === 'ios') {
    // It calls back only when the permission changes.
    return;
  }
  setTimeout(() => (isAllowed() ? granted() : refused(DENIED)));
}

function outcomeOnIos() {
  const { permission, satelliteFix, networkFix } = phonePosition;
  const coords = satelliteFix ?? networkFix;
  if (permission === 'denied') {
    return DENIED;
  }
  return isAllowed() && coords ? { coords } : TIMED_OUT;
}

function outcomeOnAndroid(wantsSatellites: boolean) {
  const { permission, satelliteFix, networkFix } = phonePosition;
  if (!isAllowed() || (wantsSatellites && permission !== 'precise')) {
    return NO_PROVIDER;
  }
  const coords = wantsSatellites ? satelliteFix : networkFix;
  return coords ? { coords } : TIMED_OUT;
}

function getCurrentPosition(
  found: Callback,
  failed: Callback,
  options: { enableHighAccuracy: boolean; timeout: number }
) {
  const outcome =
    Platform.OS === 'ios' ? outcomeOnIos() : outcomeOnAndroid(options.enableHighAccuracy);
  const reply = 'coords' in outcome ? found : failed;
  setTimeout(() => reply(outcome), outcome === TIMED_OUT ? options.timeout / SPEED : 0);
}

export const fakeGeolocation = {
  setRNConfiguration() {},
  requestAuthorization,
  getCurrentPosition,
};

export function resetPhonePosition(): void {
  Object.assign(phonePosition, newPhone());
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isAllowed());
}
