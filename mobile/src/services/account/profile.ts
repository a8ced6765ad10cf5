import { profileSchema, type Profile, type ProfileChanges } from '@stargazing/core/schemas';
import pLimit from 'p-limit';
import { useSession, type DisplayChoices } from '@store/session';
import { deviceTimezone, regionalChoices } from '../device/region';
import { api } from '../http';
import { RequestError } from '../requestError';
import { endSession, keepProfile } from './session';

// The profile's one home is the session store, since launch and background wakes need it at once.

const oneAtATime = pLimit(1);

/** Requests take turns, so that an older reply never replaces a newer one. */
const requestProfile = (request: () => Promise<Profile>): Promise<void> =>
  oneAtATime(async () => {
    keepProfile(await request());
    useSession.setState({ mayBeDeleted: false });
  });

const patch = (changes: ProfileChanges) => api.patch('/profile', changes, profileSchema);

const refusesZone = (error: unknown) =>
  error instanceof RequestError && error.details.some(({ field }) => field === 'timezone');

/** A zone that the server does not know must not keep anyone from using the app. */
const withDeviceZone = (request: (zone: { timezone?: string }) => Promise<Profile>) =>
  request({ timezone: deviceTimezone() }).catch(error =>
    refusesZone(error) ? request({}) : Promise.reject(error)
  );

async function exchangeProfile(): Promise<Profile> {
  const { profile, unsentChoices } = useSession.getState();
  if (Object.keys(unsentChoices).length === 0 && profile?.timezone === deviceTimezone()) {
    return api.get('/profile', profileSchema);
  }
  const saved = await withDeviceZone(zone => patch({ ...unsentChoices, ...zone }));
  if (useSession.getState().unsentChoices === unsentChoices) {
    useSession.setState({ unsentChoices: {} });
  }
  return saved;
}

let waitingRefresh: Promise<void> | null = null;

/**
 * Sends the phone's zone and any unsent choices, and brings the profile up to date. A failure
 * leaves both for the next call.
 */
export function refreshProfile(): Promise<void> {
  // Calls that wait share one request, so that a slow server builds no queue.
  waitingRefresh ??= requestProfile(() => {
    waitingRefresh = null;
    return exchangeProfile();
  }).catch(() => {});
  return waitingRefresh;
}

export function createProfile(displayName: string): Promise<void> {
  const fields = { displayName, ...regionalChoices() };
  return requestProfile(() =>
    withDeviceZone(zone => api.post('/profile', { ...fields, ...zone }, profileSchema))
  );
}

export const renameProfile = (displayName: string): Promise<void> =>
  requestProfile(() => patch({ displayName }));

export const setAlertEmails = (alertEmails: boolean): Promise<void> =>
  requestProfile(() => patch({ alertEmails }));

/** Takes effect at once, even offline. The server is told when it can be reached. */
export function chooseDisplay(choices: DisplayChoices): void {
  const { profile, unsentChoices } = useSession.getState();
  if (profile) {
    useSession.setState({ unsentChoices: { ...unsentChoices, ...choices } });
    keepProfile(profile);
    void refreshProfile();
  }
}

/** If the reply is lost, the next refusal of the token shows that the account is gone. */
export const deleteAccount = (): Promise<void> =>
  oneAtATime(async () => {
    useSession.setState({ mayBeDeleted: true });
    await api.delete('/profile');
    await endSession('deleted');
  });
