import {
  entitlementSchema,
  fitReplySchema,
  fitRequestSchema,
  receiptSchema,
  thresholdsSchema,
  usageSchema,
} from '@stargazing/core/schemas';
import type { Entitlements } from '../services/premium/entitlements';
import type { PersonalFit } from '../services/premium/personalFit';
import type { Api } from './access';

export function entitlementRoutes(api: Api, entitlements: Entitlements): void {
  const response = { 200: entitlementSchema };

  api.get(
    '/entitlement',
    { schema: { summary: 'Check the subscription', response } },
    ({ person }) => entitlements.check(person.profile.id)
  );

  api.post(
    '/entitlement',
    { schema: { summary: 'Redeem or restore a purchase', body: receiptSchema, response } },
    ({ person, body }) => entitlements.redeem(person.profile.id, body.receipt)
  );

  api.delete(
    '/entitlement',
    { schema: { summary: 'End a test purchase', response } },
    ({ person }) => entitlements.endTestPurchase(person.profile.id)
  );
}

export function personalFitRoutes(api: Api, personalFit: PersonalFit): void {
  const response = { 200: thresholdsSchema };

  api.get(
    '/thresholds',
    { schema: { summary: 'Read personal thresholds (premium)', response } },
    ({ person }) => personalFit.thresholdsOf(person)
  );

  api.put(
    '/thresholds',
    { schema: { summary: 'Set personal thresholds (premium)', body: thresholdsSchema, response } },
    ({ person, body }) => personalFit.setThresholds(person, body)
  );

  api.get(
    '/usage',
    { schema: { summary: "Read this week's use of Personal fit", response: { 200: usageSchema } } },
    ({ person }) => personalFit.usageOf(person)
  );

  api.post(
    '/personal-fit',
    {
      schema: {
        summary: 'Judge an hour against personal thresholds (premium)',
        body: fitRequestSchema,
        response: { 200: fitReplySchema },
      },
    },
    ({ person, body }) => personalFit.judge(person, body.locationId, body.time)
  );
}
