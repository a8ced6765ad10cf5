import { defineTopic } from './bus';

/** The profile, entitlement or sites changed. Every backend drops its copy of them. */
export const profileChanged = defineTopic<{ profileId: string }>('profile-changed');

/** The account is gone, with every row that refers to it by a cascading key. */
export const accountDeleted = defineTopic<{ profileId: string }>('account-deleted');

export const sessionEnded = defineTopic<{ sessionId: string; tokenHash: string }>('session-ended');

export const siteChanged = defineTopic<{
  profileId: string;
  locationId: string;
  change: 'added' | 'moved' | 'edited' | 'removed';
}>('site-changed');
