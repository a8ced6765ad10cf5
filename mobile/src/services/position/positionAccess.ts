import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Coordinates } from '@stargazing/core/schemas';
import { deviceStorage } from '../device/deviceStorage';
import { isDenial, readFix, type PositionAccess } from './positionFix';

// The library cannot read iOS's permission, nor Android tell "denied" from "never asked".
const LAST_ANSWER_KEY = 'position-access';

// Reading a position must never be what raises the system's question.
const configure = () =>
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

const remember = (answer: PositionAccess) => deviceStorage.setItem(LAST_ANSWER_KEY, answer);

export async function getPositionAccess(): Promise<PositionAccess> {
  const lastAnswer = await deviceStorage.getItem(LAST_ANSWER_KEY);
  const isGranted =
    Platform.OS === 'android'
      ? await PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION')
      : lastAnswer === 'granted';
  if (isGranted) {
    return 'granted';
  }
  return lastAnswer ? 'denied' : 'unasked';
}

export function requestPositionAccess(): Promise<PositionAccess> {
  configure();
  return new Promise(resolve => {
    const answer = (access: PositionAccess) => () => remember(access).then(() => resolve(access));
    Geolocation.requestAuthorization(answer('granted'), answer('denied'));
    if (Platform.OS === 'ios') {
      // iOS calls back only when the permission changes. A fix reveals one that was settled before.
      readFix().then(answer('granted'), error =>
        isDenial(error) ? answer('denied')() : resolve(getPositionAccess())
      );
    }
  });
}

export async function getCurrentPosition(): Promise<Coordinates> {
  configure();
  try {
    return await readFix();
  } catch (error) {
    if (isDenial(error)) {
      await remember('denied');
    }
    throw error;
  }
}
