import type { Generated } from 'kysely';
import type { ClockStyle, Thresholds, Tier, Units, WindUnit } from '@stargazing/core/schemas';

export interface AccountTables {
  accounts: { id: Generated<string>; email: string; createdAt: string };
  signInCodes: {
    id: string;
    sequence: Generated<number>;
    emailHash: string;
    callerHash: string;
    codeHash: string;
    /** For the caller who asked for the code. */
    triesLeft: number;
    /** For all other callers together. */
    triesLeftElsewhere: number;
    /** This code, or another for the same email, has signed someone in. */
    isSpent: Generated<boolean>;
    /** The `clientId` that used it. */
    spentByHash: string | null;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    accountId: string;
    tokenHash: string;
    createdAt: string;
    lastUsedAt: string;
  };
  /** A profile shares its account's id. */
  profiles: {
    id: string;
    displayName: string;
    createdAt: string;
    mutedUntil: string | null;
    blockedIds: Generated<string[]>;
    units: Generated<Units>;
    windUnit: WindUnit | null;
    clock: Generated<ClockStyle>;
    darkMode: Generated<boolean>;
    alertEmails: Generated<boolean>;
    timezone: string;
  };
  locations: {
    id: Generated<string>;
    profileId: string;
    name: string;
    lat: number;
    lon: number;
    timezone: string;
    bortle: number | null;
    horizonNote: string | null;
    isCurrent: boolean;
    sortOrder: number;
    /** Chosen by the device that saved the site, so that a repeat of its request is known. */
    clientId: string | null;
    createdAt: string;
  };
  entitlements: {
    profileId: string;
    tier: Tier;
    expiresAt: string | null;
    source: string;
    verifiedAt: string;
    receipt: string;
  };
  thresholds: Thresholds & { profileId: string };
  usageCounters: { profileId: string; weekStart: string; personalizedUsed: number };
  fitCharges: { locationId: string; hour: string; fetchedAt: string };
}
