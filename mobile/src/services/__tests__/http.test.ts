import { z } from 'zod';
import { api, http } from '@services/http';
import { beginSession } from '@services/account/session';
import { useSession } from '@store/session';
import { aProfile, refuse, TEST_TOKEN } from '@testing/fakeServer';
import { connectTo } from '@testing/renderApp';

const scoreSchema = z.object({ score: z.number() });
const getScore = () => api.get('/score', scoreSchema);

test('a refusal carries its status, code and fields', async () => {
  const details = [{ field: 'name', message: 'Too long' }];
  (await connectTo()).on('GET /score', () => refuse(400, 'invalid_input', 'No', { details }));
  await expect(getScore()).rejects.toMatchObject({ status: 400, code: 'invalid_input', details });
});

test('a reply of the wrong shape is an error, not data', async () => {
  (await connectTo()).on('GET /score', () => ({ score: 'high' }));
  await expect(getScore()).rejects.toMatchObject({ code: 'unreadable_reply' });
});

test.each([401, 502])(
  "a proxy's %i page counts as unreachable, and keeps the session",
  async status => {
    await connectTo();
    http.defaults.adapter = async config => ({ status, config, headers: {}, data: '<h1>No</h1>' });
    await expect(getScore()).rejects.toMatchObject({ status: null, code: 'unreachable' });
    expect(useSession.getState().token).toBe(TEST_TOKEN);
  }
);

test.each([
  ['reply', { score: 80 }],
  ['401', refuse(401, 'unauthorized', 'Sign in first')],
])('a late %s does not reach the next person who signs in', async (_kind, reply) => {
  (await connectTo()).on('GET /score', async () => {
    await beginSession({ token: 'next-token', profile: aProfile() });
    return reply;
  });
  await expect(getScore()).rejects.toMatchObject({ code: 'session_changed' });
  expect(useSession.getState().token).toBe('next-token');
});
