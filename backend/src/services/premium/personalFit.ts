import { DEFAULT_THRESHOLDS, judgeFit, weekAt } from '@stargazing/core/premium';
import {
  WEEKLY_FIT_ALLOWANCE,
  type FitReply,
  type Thresholds,
  type Usage,
} from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import { floorToHour, toMs } from '@stargazing/core/time';
import { lockProfile } from '../../db/accounts/accounts';
import * as premium from '../../db/premium/premium';
import { ApiError, notFound } from '../../errors';
import type { Foundation } from '../foundation';
import { siteOf, type Person } from '../accounts/people';
import type { SiteForecasts } from '../sites/siteForecasts';
import { offsetAtIn } from '../sites/zones';

function requirePremium(person: Person) {
  if (person.tier !== 'premium') {
    throw new ApiError(403, 'premium_required', 'Personal thresholds are part of Premium');
  }
}

export function createPersonalFit({ db, clock }: Foundation, forecasts: SiteForecasts) {
  const weekOf = ({ profile }: Person) => weekAt(clock.now(), offsetAtIn(profile.timezone));

  async function thresholdsOf(person: Person): Promise<Thresholds> {
    requirePremium(person);
    return (await premium.findThresholds(db, person.profile.id)) ?? DEFAULT_THRESHOLDS;
  }

  async function setThresholds(person: Person, thresholds: Thresholds): Promise<Thresholds> {
    requirePremium(person);
    await premium.saveThresholds(db, person.profile.id, thresholds);
    return thresholds;
  }

  async function usageOf(person: Person): Promise<Usage> {
    const { weekStart, resetsAt } = weekOf(person);
    return {
      personalizedUsed: await premium.countUsed(db, person.profile.id, weekStart),
      resetsAt,
    };
  }

  /** A dark hour costs one of the week's allowance, once per site and fetch. Daylight is free. */
  async function judge(person: Person, locationId: string, time: string): Promise<FitReply> {
    const site = siteOf(person, locationId);
    const thresholds = await thresholdsOf(person);
    const { fetchedAt, hours } = await forecasts.hoursAt(site);
    const start = floorToHour(toMs(time));
    const hour = hours.find(candidate => toMs(candidate.time) === start);
    if (!hour) {
      throw notFound('A forecast for that hour');
    }

    const profileId = person.profile.id;
    const { weekStart, resetsAt } = weekOf(person);
    const charge = { locationId: site.id, hour: hour.time, fetchedAt };
    const fit = judgeFit(hour, thresholds);
    return db.transaction().execute(async tx => {
      await lockProfile(tx, profileId);
      let personalizedUsed = await premium.countUsed(tx, profileId, weekStart);
      const isPaid = (await premium.findCharge(tx, charge)) !== undefined;
      if (!isPaid && personalizedUsed >= WEEKLY_FIT_ALLOWANCE) {
        return { fit: null, personalizedUsed, resetsAt };
      }
      if (!isPaid && isDark(hour)) {
        personalizedUsed += 1;
        await premium.insertCharge(tx, charge);
        await premium.saveUsed(tx, { profileId, weekStart, personalizedUsed });
      }
      return { fit, personalizedUsed, resetsAt };
    });
  }

  return { thresholdsOf, setThresholds, usageOf, judge };
}

export type PersonalFit = ReturnType<typeof createPersonalFit>;
