import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { createLocalVerifier } from '../src/services/premium/receipts';
import { serverForFile } from './support/suite';

const STORE_RECEIPT = { receipt: 'from-a-store' };
const local = createLocalVerifier(true);
let store: 'active' | 'expired' | 'unreachable';

const server = await serverForFile({
  verifier: {
    async verify(receipt, profileId) {
      if (receipt !== STORE_RECEIPT.receipt) {
        return local.verify(receipt, profileId);
      }
      if (store === 'unreachable') {
        throw new Error('The store did not answer');
      }
      return { status: store, source: 'store', expiresAt: toIso(server.clock.now() + DAY_MS) };
    },
  },
});
beforeEach(() => void (store = 'active'));

const isPremium = async user => (await user.get('/thresholds')).status === 200;

async function subscriber() {
  const user = await server.signIn();
  await user.post('/entitlement', STORE_RECEIPT);
  return user;
}

describe('the entitlement', () => {
  it('follows a test purchase and its end at once', async () => {
    const ana = await server.signIn();
    expect(await ana.get('/thresholds')).toMatchObject({
      status: 403,
      body: { code: 'premium_required' },
    });
    expect(await ana.buyPremium()).toMatchObject({ tier: 'premium', source: 'test' });
    expect(await isPremium(ana)).toBe(true);
    expect((await ana.delete('/entitlement')).body.tier).toBe('free');
    expect(await isPremium(ana)).toBe(false);
  });

  it('is left as it was by a bad receipt', async () => {
    const ana = await server.signIn({ premium: true });
    for (const body of [
      { receipt: 'made-up' },
      { receipt: ' ' },
      { receipt: 'a\0' },
      { tier: 'premium' },
    ]) {
      expect((await ana.post('/entitlement', body)).status).toBe(400);
    }
    expect((await ana.get('/entitlement')).body.tier).toBe('premium');
  });

  it('is verified again after a long absence, without the app asking', async () => {
    const ana = await subscriber();
    server.clock.advance(30 * DAY_MS);
    expect(await isPremium(ana)).toBe(true);
  });

  it('holds for 72 hours while the store is unreachable, and returns with it', async () => {
    const ana = await subscriber();
    const verifiedAt = toIso(server.clock.now());
    store = 'unreachable';
    server.clock.advance(72 * HOUR_MS);
    expect((await ana.get('/entitlement')).body).toMatchObject({ tier: 'premium', verifiedAt });
    expect(await isPremium(ana)).toBe(true);

    server.clock.advance(2 * MINUTE_MS);
    expect((await ana.get('/entitlement')).body).toMatchObject({ tier: 'free', paused: true });
    expect(await isPremium(ana)).toBe(false);

    store = 'active';
    expect((await ana.get('/entitlement')).body.tier).toBe('premium');
    expect(await isPremium(ana)).toBe(true);
  });

  it('ends at once, with no grace, when the store says that it has expired', async () => {
    const ana = await subscriber();
    expect(await isPremium(ana)).toBe(true);
    store = 'expired';
    expect((await ana.get('/entitlement')).body.tier).toBe('free');
    expect(await isPremium(ana)).toBe(false);
  });

  it('is not granted on a receipt that could not be verified', async () => {
    const ana = await server.signIn();
    store = 'unreachable';
    expect((await ana.post('/entitlement', STORE_RECEIPT)).status).toBe(503);
    expect(await isPremium(ana)).toBe(false);
  });

  it("cannot be ended here when it is a store's", async () => {
    const ana = await subscriber();
    expect((await ana.delete('/entitlement')).status).toBe(409);
    expect(await isPremium(ana)).toBe(true);
  });
});
