import { describe, expect, it } from 'vitest';
import { locationSchema } from '@stargazing/core/schemas';
import { BERLIN } from './support';
import { atOnce, countStatuses, serverForFile } from './support/suite';

const server = await serverForFile();
const namesOf = async user => (await user.get('/locations')).body.map(site => site.name);

describe('saved sites', () => {
  it('get their zone from their coordinates, and are listed in the order added', async () => {
    const ana = await server.signIn();
    const hanle = await ana.addSite({ name: 'Hanle', lat: 32.78, lon: 78.96, bortle: 1 });
    const berlin = await ana.addSite();
    expect(hanle).toMatchObject({
      timezone: 'Asia/Kolkata',
      utcOffsets: [{ minutes: 330 }],
      bortle: 1,
      tonight: null,
    });
    expect(berlin.utcOffsets.map(offset => offset.minutes)).toEqual([60, 120, 60]);
    const { body } = await ana.get('/locations');
    expect(body).toEqual([hanle, berlin]);
    expect(locationSchema.strict().array().safeParse(body).error).toBeUndefined();
  });

  it('get an estimate of their darkness from their position, whatever their class', async () => {
    const ana = await server.signIn();
    const munich = await ana.addSite({ lat: 48.14, lon: 11.58, bortle: 1 });
    const desert = await ana.addSite({ lat: -25, lon: 16 });
    expect(munich).toMatchObject({ bortle: 1, estimatedSqm: expect.closeTo(17.85, 1) });
    expect(desert).toMatchObject({ bortle: null, estimatedSqm: 21.7 });
  });

  it('are saved once for each clientId and person, even in the last free place', async () => {
    const [ana, ben] = [await server.signIn(), await server.signIn()];
    await atOnce(19, () => ana.addSite());
    const repeats = await atOnce(3, () => ana.addSite({ clientId: 'one' }));
    const bens = await ben.addSite({ clientId: 'one' });
    expect(new Set(repeats.map(site => site.id)).size).toBe(1);
    expect(await namesOf(ana)).toHaveLength(20);
    expect(bens.id).not.toBe(repeats[0].id);
  });

  it('keep any text as text', async () => {
    const ana = await server.signIn();
    const details = { name: `<b>O'Neill's</b>"; drop table --`, horizonNote: 'Trees: $1 \\ %s 🌲' };
    await ana.addSite(details);
    expect((await ana.get('/locations')).body).toMatchObject([details]);
  });

  it('can be renamed, have details set and cleared, and be deleted', async () => {
    const ana = await server.signIn();
    const site = await ana.addSite({ bortle: 4, horizonNote: 'Trees to the north' });
    const path = `/locations/${site.id}`;
    expect((await ana.patch(path, { name: ' Ridge ', lat: 0 })).body).toEqual({
      ...site,
      name: 'Ridge',
    });
    await ana.patch(path, { bortle: null, horizonNote: ' ' });
    expect((await ana.get('/locations')).body).toMatchObject([
      { name: 'Ridge', bortle: null, horizonNote: null },
    ]);
    expect((await ana.delete(path)).status).toBe(204);
    expect((await ana.delete(path)).status).toBe(404);
    expect(await namesOf(ana)).toEqual([]);
  });

  it.each([
    [{ lat: 90.01 }, 'Latitude must be a number from -90 to 90'],
    [{ lon: -181 }, 'Longitude must be a number from -180 to 180'],
    [{ lat: null }, 'Latitude must be a number from -90 to 90'],
    [{ name: '   ' }, 'Name must be 1–40 characters'],
    [{ name: 'x'.repeat(41) }, 'Name must be 1–40 characters'],
    [{ name: '\ud83d' }, 'Name has a character that cannot be stored'],
    [{ bortle: 4.5 }, 'Bortle class must be a whole number from 1 to 9'],
    [{ horizonNote: 'x'.repeat(201) }, 'Horizon note must be at most 200 characters'],
  ])('refuse bad input %#, naming the cause', async (fault, message) => {
    const ana = await server.signIn();
    const { status, body } = await ana.post('/locations', { ...BERLIN, ...fault });
    expect(status).toBe(400);
    expect(body).toMatchObject({ message, details: [{ field: Object.keys(fault)[0], message }] });
    expect(await namesOf(ana)).toEqual([]);
  });

  it('stop at 20 however many are added at once, the Current row aside', async () => {
    const ana = await server.signIn();
    await ana.put('/locations/current', BERLIN);
    const replies = await atOnce(30, () => ana.post('/locations', BERLIN));
    expect(countStatuses(replies)).toEqual({ 201: 20, 409: 10 });
    expect(replies.find(reply => reply.status === 409).body.message).toContain(
      'up to 20 locations'
    );

    const { body: sites } = await ana.get('/locations');
    expect(new Set(sites.map(site => site.sortOrder)).size).toBe(21);
    await ana.delete(`/locations/${sites[5].id}`);
    expect((await ana.post('/locations', BERLIN)).status).toBe(201);
  });
});

describe('the Current row', () => {
  it('comes first, keeps its id as it moves, and can be forgotten', async () => {
    const ana = await server.signIn();
    await ana.addSite();
    const replies = await atOnce(5, () => ana.put('/locations/current', { lat: 48.85, lon: 2.35 }));
    expect(countStatuses(replies)).toEqual({ 200: 5 });
    expect(await namesOf(ana)).toEqual(['Current location', 'Berlin']);

    const { body: moved } = await ana.put('/locations/current', { lat: 35.68, lon: 139.69 });
    expect(moved).toMatchObject({
      id: replies[0].body.id,
      isCurrent: true,
      timezone: 'Asia/Tokyo',
    });

    expect(countStatuses(await atOnce(2, () => ana.delete('/locations/current')))).toEqual({
      204: 2,
    });
    expect(await namesOf(ana)).toEqual(['Berlin']);
  });

  it('keeps a Bortle class only until it moves to another sky', async () => {
    const ana = await server.signIn();
    const moveTo = async lat => (await ana.put('/locations/current', { lat, lon: 11.58 })).body;
    await ana.patch(`/locations/${(await moveTo(48.14)).id}`, { bortle: 8 });
    expect(await moveTo(48.143)).toMatchObject({ bortle: 8 });
    const inTheAlps = await moveTo(47.5);
    expect(inTheAlps.bortle).toBeNull();
    expect(inTheAlps.estimatedSqm).toBeGreaterThan(20.8);
  });

  it('cannot be renamed or deleted like a saved site', async () => {
    const ana = await server.signIn();
    const { body: current } = await ana.put('/locations/current', BERLIN);
    expect((await ana.patch(`/locations/${current.id}`, { name: 'Home' })).status).toBe(409);
    expect((await ana.delete(`/locations/${current.id}`)).status).toBe(409);
    expect(await namesOf(ana)).toEqual(['Current location']);
  });
});
