import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@stargazing/core/schemas';
import { UNSUBSCRIBE_PATH } from '../email/alertMail';
import { button, htmlDocument } from '../email/html';
import type { AlertService } from '../services/alerts/alertService';
import type { Api } from './access';

const ASK = htmlDocument(
  'Stop alert emails?',
  `<p>Your rules stay as they are, and alerts still show in the app.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click" style="${button}">Unsubscribe</button></form>`
);

const DONE = htmlDocument(
  'Alert emails are off',
  '<p>You can turn them on again in the app, under Alerts.</p>'
);

const UNKNOWN = htmlDocument(
  'This link does not work',
  '<p>It is incomplete, or its account was deleted. You can turn alert emails off in the app, under Alerts.</p>'
);

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

const sendPage = (reply: FastifyReply, status: number, page: string) =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' })
    .send(page);

// A link that was cut short gets a page, not a JSON error.
const querystring = z.object({ token: idSchema.nullable().catch(null) });

export function unsubscribeRoutes(api: Api, alerts: AlertService): void {
  void api.register(async (scope: Api) => {
    // RFC 8058 posts a form in either encoding. The token says everything, so it is not read.
    scope.addContentTypeParser(
      ['application/x-www-form-urlencoded', 'multipart/form-data'],
      { parseAs: 'string' },
      (_request, _body, done) => done(null)
    );

    // Mail scanners open every link, so this only asks.
    scope.get(
      UNSUBSCRIBE_PATH,
      { schema: { summary: 'A page that asks whether to stop alert emails', querystring } },
      async ({ query: { token } }, reply) =>
        token && (await alerts.knowsUnsubscribeToken(token))
          ? sendPage(reply, 200, ASK)
          : sendPage(reply, 404, UNKNOWN)
    );

    scope.post(
      UNSUBSCRIBE_PATH,
      { schema: { summary: 'Stop alert emails, with no sign-in (RFC 8058)', querystring } },
      async ({ query: { token } }, reply) =>
        token && (await alerts.unsubscribe(token))
          ? sendPage(reply, 200, DONE)
          : sendPage(reply, 404, UNKNOWN)
    );
  });
}
