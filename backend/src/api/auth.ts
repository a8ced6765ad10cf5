import { codeRequestSchema, signedInSchema, verifyRequestSchema } from '@stargazing/core/schemas';
import type { Sessions } from '../services/accounts/sessions';
import type { SignIn } from '../services/accounts/signIn';
import { callerOf, routesFor, type Api } from './access';
import { NO_CONTENT } from './replies';

export function authRoutes(api: Api, signIn: SignIn, sessions: Sessions): void {
  api.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a sign-in code',
        description: '202 means that the mail server is slow, and the code is still on its way.',
        body: codeRequestSchema,
        response: { ...NO_CONTENT, 202: NO_CONTENT[204] },
      },
    },
    async (request, reply) => {
      const state = await signIn.requestCode(request.body.email, callerOf(request));
      return reply.code(state === 'sent' ? 204 : 202).send();
    }
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session token',
        body: verifyRequestSchema,
        response: { 200: signedInSchema },
      },
    },
    request => signIn.verifyCode(request.body, callerOf(request))
  );

  routesFor(api, 'account', scope => {
    scope.post(
      '/auth/sign-out',
      { schema: { summary: 'End this session', response: NO_CONTENT } },
      async ({ session }, reply) => {
        await sessions.end(session);
        return reply.code(204).send();
      }
    );
  });
}
