import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  alertEventSchema,
  alertInboxSchema,
  alertReceiptsSchema,
  alertRuleSchema,
  pushRegistrationSchema,
  rulePreviewSchema,
  ruleSettingsSchema,
} from '@stargazing/core/alerts';
import { idSchema } from '@stargazing/core/schemas';
import type { AlertService } from '../services/alerts/alertService';
import { siteOf } from '../services/accounts/people';
import type { Api } from './access';
import { NO_CONTENT } from './replies';

const ofRule = { params: z.object({ id: idSchema }), body: ruleSettingsSchema };

const deviceOf = ({ person, session }: FastifyRequest) => ({
  profileId: person.profile.id,
  sessionId: session.id,
});

export function alertRoutes(api: Api, alerts: AlertService): void {
  api.get(
    '/alert-rules',
    { schema: { summary: 'List alert rules', response: { 200: z.array(alertRuleSchema) } } },
    ({ person }) => alerts.rulesOf(person.profile.id)
  );

  api.put(
    '/locations/:id/alert-rule',
    {
      schema: {
        summary: "Set a site's alert rule, and evaluate it",
        ...ofRule,
        response: { 200: alertRuleSchema },
      },
    },
    ({ person, params, body }) => alerts.save(siteOf(person, params.id), body)
  );

  api.post(
    '/locations/:id/alert-rule/preview',
    {
      schema: {
        summary: 'See what a rule would catch in the next 48 hours, without saving it',
        ...ofRule,
        response: { 200: rulePreviewSchema },
      },
    },
    ({ person, params, body }) => alerts.preview(person.profile, siteOf(person, params.id), body)
  );

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'List alerts, latest window first',
        response: { 200: z.array(alertEventSchema) },
      },
    },
    ({ person }) => alerts.historyOf(person.profile.id)
  );

  api.put(
    '/push/device',
    {
      schema: {
        summary: "Register this device's push token, until it signs out",
        body: pushRegistrationSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await alerts.register(request.body.pushToken, deviceOf(request));
      return reply.code(204).send();
    }
  );

  api.get(
    '/push/inbox',
    {
      schema: {
        summary: 'Collect the alerts that this device has still to show',
        response: { 200: alertInboxSchema },
      },
    },
    request => alerts.inboxOf(deviceOf(request))
  );

  api.post(
    '/push/receipts',
    {
      schema: {
        summary: 'Acknowledge alerts that this device has shown',
        body: alertReceiptsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await alerts.acknowledge(deviceOf(request), request.body);
      return reply.code(204).send();
    }
  );
}
