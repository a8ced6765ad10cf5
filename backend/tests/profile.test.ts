import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { serverForFile } from './support/suite';

const server = await serverForFile({ env: { MODERATOR_EMAILS: 'Mod@Example.org' } });

/** The tables in which any row holds the text. */
async function tablesHolding(text) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);
  const holding = [];
  for (const { tablename } of tables) {
    const query = sql`select 1 from ${sql.table(tablename)} t where strpos(t::text, ${text}) > 0`;
    if ((await query.execute(server.db)).rows.length > 0) {
      holding.push(tablename);
    }
  }
  return holding;
}

describe('the profile', () => {
  it('starts with plain defaults and a tidied name', async () => {
    const { profile } = await server.signIn({
      displayName: '  Zoë \n Lima ',
      timezone: 'asia/tokyo',
    });
    expect(profile).toMatchObject({
      displayName: 'Zoë Lima',
      timezone: 'Asia/Tokyo',
      units: 'metric',
      windUnit: null,
      clock: 'h24',
      darkMode: false,
      isModerator: false,
      mutedUntil: null,
      blockedIds: [],
    });
  });

  it('stands when it is posted again after a lost reply', async () => {
    const ana = await server.signIn();
    expect((await ana.post('/profile', { displayName: 'Someone else' })).body).toEqual(ana.profile);
  });

  it('changes only what is sent', async () => {
    const ana = await server.signIn({ clock: 'h12' });
    await ana.patch('/profile', { units: 'imperial', windUnit: 'knots', darkMode: true });
    expect((await ana.patch('/profile', {})).status).toBe(200);
    expect((await ana.get('/profile')).body).toEqual({
      ...ana.profile,
      units: 'imperial',
      windUnit: 'knots',
      darkMode: true,
    });
  });

  it('counts a name in code points', async () => {
    const ana = await server.signIn();
    expect((await ana.patch('/profile', { displayName: '🔭'.repeat(24) })).status).toBe(200);
    expect((await ana.patch('/profile', { displayName: '🔭'.repeat(25) })).status).toBe(400);
  });

  it.each([
    [{ displayName: ' Al ' }, 'Display name must be 3–24 characters'],
    [{ displayName: 'deleted  USER' }, 'is reserved'],
    [{ displayName: 'Ana\0Lima' }, 'cannot be stored'],
    [{ timezone: 'Mars/Olympus' }, 'Time zone must be'],
    [{ units: 'nautical' }, 'Units must be'],
    [{ windUnit: 'beaufort' }, 'Wind unit must be'],
    [{ darkMode: 'yes' }, 'darkMode'],
  ])('refuses %j and keeps what it had', async (changes, cause) => {
    const ana = await server.signIn();
    const { status, body } = await ana.patch('/profile', { clock: 'h12', ...changes });
    expect([status, body.details[0].field]).toEqual([400, Object.keys(changes)[0]]);
    expect(body.message).toContain(cause);
    expect((await ana.get('/profile')).body).toEqual(ana.profile);
  });

  it("is a moderator's by the server's setting alone", async () => {
    const [moderator, ana] = [
      await server.signIn({ email: 'mod@example.org' }),
      await server.signIn(),
    ];
    const claims = {
      isModerator: true,
      email: moderator.email,
      id: moderator.id,
      blockedIds: [ana.id],
    };
    expect(moderator.profile.isModerator).toBe(true);
    expect((await ana.patch('/profile', claims)).body).toEqual(ana.profile);
  });
});

describe('deleting the account', () => {
  it('leaves nothing of the person, signs out every device, and spares everyone else', async () => {
    const [ana, ben] = [await server.signIn({ premium: true }), await server.signIn()];
    const tablet = await server.signIn({ email: ana.email });
    const socket = await tablet.openSocket();
    const [site] = await Promise.all([ana.addSite(), ana.addSite(), ben.addSite()]);
    await ana.put('/thresholds', DEFAULT_THRESHOLDS);
    expect(await tablesHolding(ana.id)).toEqual(
      expect.arrayContaining(['locations', 'thresholds'])
    );

    expect((await ana.delete('/profile')).status).toBe(204);
    expect((await tablet.get('/locations')).status).toBe(401);
    expect(await socket.closed).toBe(4401);
    for (const trace of [ana.id, ana.email, site.id]) {
      expect(await tablesHolding(trace)).toEqual([]);
    }
    expect((await ben.get('/locations')).body).toHaveLength(1);

    const returned = await server.signIn({ email: ana.email });
    expect((await returned.get('/locations')).body).toEqual([]);
    expect((await returned.get('/entitlement')).body.tier).toBe('free');
  });
});
