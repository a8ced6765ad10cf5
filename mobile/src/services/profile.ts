import { profileSchema, type Profile, type ProfileChanges } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { usePreferences } from '@store/preferences';
import { useSession, type DisplayChoices } from '@store/session';
import { deviceTimezone, regionalChoices } from './device';
import { api } from './http';
import { queryClient } from './queryClient';
import { RequestError } from './requestError';
import { keepProfile } from './session';

let lastRequest: Promise<unknown> = Promise.resolve();

/** Runs profile requests in turn, so that an older reply never replaces a newer one. */
function inTurn(request: () => Promise<Profile>): Promise<Profile> {
  const kept = lastRequest.then(request).then(profile => {
    keepProfile(profile);
    return profile;
  });
  lastRequest = kept.catch(() => {});
  return kept;
}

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

/** Sends the phone's zone and any unsent choices, and brings the session's profile up to date. */
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => inTurn(exchangeProfile),
  staleTime: 0,
  meta: { persist: false },
});

export const refreshProfile = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: profileQuery.queryKey });

export function createProfile(displayName: string): Promise<Profile> {
  const { darkMode } = usePreferences.getState();
  const fields = { displayName, darkMode, ...regionalChoices() };
  return inTurn(() =>
    withDeviceZone(zone => api.post('/profile', { ...fields, ...zone }, profileSchema))
  );
}

export const renameProfile = (displayName: string): Promise<Profile> =>
  inTurn(() => patch({ displayName }));

/** Takes effect at once, even offline. The server is told when it can be reached. */
export function chooseDisplay(choices: DisplayChoices): void {
  const { profile, unsentChoices } = useSession.getState();
  if (profile) {
    useSession.setState({ unsentChoices: { ...unsentChoices, ...choices } });
    keepProfile(profile);
    inTurn(exchangeProfile).catch(() => {});
  }
}
