import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { expect, it } from 'vitest';
import { hostFor, isFreeHost } from '../../../providers/openMeteo/hosts';
import { ProviderError } from '../../../providers/providerError';
import { createPacer, FREE_HOST_PACING, OWN_HOST_PACING } from '../pacing';

const midnight = Date.parse('2026-03-10T00:00:00Z');

function spendAll(pacer, priority, now) {
  let calls = 0;
  while (pacer.spend(2.5, priority, now) === null) {
    calls += 2.5;
  }
  return calls;
}

it("stays inside the free host's minute, hour and day", () => {
  const pacer = createPacer(FREE_HOST_PACING);
  const minutes = Array.from({ length: 24 * 60 }, (_, minute) =>
    spendAll(pacer, 'waiting', midnight + minute * MINUTE_MS)
  );
  const total = count => minutes.slice(0, count).reduce((sum, calls) => sum + calls);
  expect([total(1), total(60), total(24 * 60)]).toEqual([600, 5000, 10_000]);
  expect(pacer.spend(1, 'waiting', midnight + 23 * HOUR_MS)).toBe(midnight + DAY_MS);
  expect(pacer.spend(1, 'background', midnight + DAY_MS)).toBeNull();
});

it('keeps a fifth of each quota for people who are waiting', () => {
  const pacer = createPacer(FREE_HOST_PACING);
  expect(spendAll(pacer, 'background', midnight)).toBe(480);
  expect(spendAll(pacer, 'waiting', midnight)).toBe(120);
});

it("rests background work until the provider's limit ends, or a person gets through", () => {
  const pacer = createPacer(OWN_HOST_PACING);
  pacer.failed(new ProviderError('limited', '429', midnight + HOUR_MS), midnight);
  expect(pacer.spend(1, 'background', midnight)).toBe(midnight + HOUR_MS);
  expect(pacer.spend(1, 'waiting', midnight)).toBeNull();
  pacer.succeeded();
  expect(pacer.spend(1, 'background', midnight)).toBeNull();
});

it.each([
  ['unreachable', midnight + MINUTE_MS],
  ['refused', null],
])('after five requests that are %s, background work may go on at %s', (fault, opensAt) => {
  const pacer = createPacer(OWN_HOST_PACING);
  for (let failures = 0; failures < 5; failures++) {
    expect(pacer.spend(1, 'background', midnight)).toBeNull();
    pacer.failed(new ProviderError(fault, 'failed'), midnight);
  }
  expect(pacer.spend(1, 'background', midnight)).toBe(opensAt);
});

it('sends a key to the paid host, where the free quotas do not apply', () => {
  expect(isFreeHost(hostFor('https://api.open-meteo.com'))).toBe(true);
  expect(hostFor('https://api.open-meteo.com', 'key')).toBe('https://customer-api.open-meteo.com');
  expect(isFreeHost(hostFor('https://api.open-meteo.com', 'key'))).toBe(false);
  expect(hostFor('https://weather.example.org', 'key')).toBe('https://weather.example.org');
});
