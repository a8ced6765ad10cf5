import { isFreeHost } from '../../providers/openMeteo/hosts';

/** What may be asked of Open-Meteo. Calls are its weighted ones, by the UTC minute, hour and day. */
export interface HostLimits {
  /** Places that one backend fetches at once. Each is two requests. */
  concurrency: number;
  minuteCalls: number;
  hourCalls: number;
  dailyCalls: number;
}

/** The free host refuses a sixth request at once. */
export const FREE_HOST: HostLimits = {
  concurrency: 2,
  minuteCalls: 600,
  hourCalls: 5000,
  dailyCalls: 10_000,
};

export const OWN_HOST: HostLimits = {
  concurrency: 8,
  minuteCalls: Infinity,
  hourCalls: Infinity,
  dailyCalls: Infinity,
};

/** The smallest plan is a million calls a month. */
const PAID_HOST: HostLimits = { ...OWN_HOST, dailyCalls: 30_000 };

export function hostLimitsFor(url: string, apiKey?: string, dailyCalls?: number): HostLimits {
  const otherHost = apiKey ? PAID_HOST : OWN_HOST;
  const host = isFreeHost(url) ? FREE_HOST : otherHost;
  return { ...host, dailyCalls: dailyCalls ?? host.dailyCalls };
}
