import { codeRequestSchema, signedInSchema, verifyRequestSchema } from '@stargazing/core/schemas';
import type { Sessions } from '../services/accounts/sessions';
import type { SignIn } from '../services/accounts/signIn';
import { callerOf, routesFor, type Api } from './access';
import { NO_CONTENT } from './replies';

export function authRoutes(api: Api, signIn: SignIn, sessions: Sessions): void {
  api.post(
    '/auth/code',
    { schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await signIn.requestCode(request.body.email, callerOf(request));
      return reply.code(204).send();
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
    ({ body }) => signIn.verifyCode(body.email, body.code)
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
