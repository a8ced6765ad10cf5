import { z } from 'zod';
import {
  boundedInteger,
  coordinatesSchema,
  idSchema,
  instantSchema,
  judgementSchema,
  nightDateSchema,
  spanSchema,
  utcOffsetsSchema,
  watchProblemSchema,
} from '../schemas';

export const MIN_SCORE_RANGE = { min: 50, max: 95 };
export const RUN_HOURS_RANGE = { min: 1, max: 6 };

const timeOfDay = (label: string) => {
  const rule = `${label} must be a time such as 22:30`;
  return z
    .string(rule)
    .trim()
    .overwrite(time => time.replace(/^\d:/, '0$&'))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, rule);
};

const criteriaShape = {
  minScore: boundedInteger('Minimum score', MIN_SCORE_RANGE.min, MIN_SCORE_RANGE.max),
  minRunHours: boundedInteger('Minimum run', RUN_HOURS_RANGE.min, RUN_HOURS_RANGE.max),
  ignoreMoon: z
    .boolean('Ignore the Moon must be true or false')
    .default(false)
    .describe('Score each hour as if the Moon were down'),
};

const remindSchema = z
  .boolean('Remind must be true or false')
  .default(false)
  .describe('Send a reminder about two hours before the window');

const storedQuietShape = { quietStart: z.string().nullable(), quietEnd: z.string().nullable() };

export const ruleSettingsSchema = z
  .object({
    ...criteriaShape,
    quietStart: timeOfDay('Quiet start').nullable().default(null),
    quietEnd: timeOfDay('Quiet end').nullable().default(null),
    remind: remindSchema,
    enabled: z.boolean('Enabled must be true or false'),
  })
  .superRefine(({ quietStart, quietEnd }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (quietStart === null && quietEnd !== null) {
      refuse('quietStart', 'Quiet start is needed with a quiet end');
    } else if (quietStart !== null && quietEnd === null) {
      refuse('quietEnd', 'Quiet end is needed with a quiet start');
    } else if (quietStart !== null && quietStart === quietEnd) {
      refuse('quietEnd', 'Quiet end must differ from quiet start');
    }
  });

export const alertRuleSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  ...criteriaShape,
  ...storedQuietShape,
  remind: remindSchema,
  enabled: z.boolean(),
  lastFiredFor: nightDateSchema.nullable().describe('The latest night that an alert was sent for'),
  problem: watchProblemSchema.nullable().default(null).describe('Why its forecast may be late'),
});

/** A whole run of good hours, named by the night in which it starts. */
const alertWindowSchema = spanSchema.extend({
  night: nightDateSchema,
  peakScore: z.int(),
  cautions: judgementSchema.shape.cautions,
  dew: judgementSchema.shape.windowDew,
  exact: spanSchema.nullable().default(null).describe("The run, to the sun's and Moon's minute"),
  ignoresMoon: z.boolean().default(false).describe('The peak leaves out the Moon'),
  isRainLikely: z.boolean().default(false),
  isBelowRule: z.boolean().default(false).describe('It has dipped, but is not called off'),
});

const noticeKindSchema = z.enum(['alert', 'reminder', 'called-off']);

const unsentReasonSchema = z.enum([
  'quiet-hours',
  'rule-off',
  'rule-changed',
  'forecast-changed',
  'forecast-stale',
  'site-moved',
  'too-late',
]);

const momentSchema = instantSchema.nullable().default(null);

const alertStateSchema = z.enum(['sent', 'failed', 'held', 'expired']);

export const alertEventSchema = z.object({
  id: idSchema,
  ruleId: idSchema,
  locationId: idSchema,
  locationName: z.string(),
  utcOffsets: utcOffsetsSchema,
  night: nightDateSchema,
  windowStart: instantSchema,
  windowEnd: instantSchema,
  peakScore: z.int(),
  state: alertStateSchema,
  sentAt: instantSchema.nullable(),
  heldUntil: instantSchema.nullable(),
  stillExpected: z.boolean().describe('False once the forecast has dropped this window'),
  outlook: alertWindowSchema
    .nullable()
    .describe('What the latest forecast offers that night, as far as an alert can still serve'),
  exact: alertWindowSchema.shape.exact,
  ignoresMoon: alertWindowSchema.shape.ignoresMoon,
  unsentReason: unsentReasonSchema.nullable().default(null).describe('Why it will not be sent'),
  isOff: z.boolean().default(false).describe('The forecast has nothing like the window left'),
  isElsewhere: z.boolean().default(false).describe('For a place that the Current row has left'),
  seenAt: momentSchema.describe('When a device first said that it had shown the alert'),
  mailedAt: momentSchema,
  remindedAt: momentSchema,
  calledOffAt: momentSchema,
});

/** All that a device needs to word an alert, or a notice that follows it, and to time it. */
export const siteAlertSchema = z.object({
  id: idSchema.describe("The event's id"),
  kind: noticeKindSchema.default('alert'),
  locationId: idSchema,
  locationName: z.string(),
  site: coordinatesSchema,
  utcOffsets: utcOffsetsSchema,
  window: alertWindowSchema,
  fetchedAt: instantSchema,
  heldUntil: instantSchema.nullable(),
  sentAt: momentSchema,
  ...storedQuietShape,
});

export const alertInboxSchema = z.object({
  alerts: z.array(siteAlertSchema).describe('Sent but not acknowledged by this device, or held'),
  followUps: z.array(siteAlertSchema).default([]).describe('The same, for reminders and call-offs'),
  standing: z
    .array(z.object({ id: idSchema, window: alertWindowSchema.nullable(), isOff: z.boolean() }))
    .default([])
    .describe('The events not yet over. A device takes down what it has shown of any other'),
});

const alertNoticeSchema = z.object({
  title: z.string(),
  body: z.string(),
  alerts: z.array(siteAlertSchema),
});

export const alertFrameSchema = alertNoticeSchema.extend({ type: z.literal('alert') });

/** Apart from `alert`, which always means that a night is good and comes once for each. */
export const followUpFrameSchema = alertNoticeSchema.extend({ type: z.literal('alert-follow-up') });

/** A held or listed alert has changed, so the device should collect again. */
export const alertsChangedFrameSchema = z.object({ type: z.literal('outlook') });

const TOKEN_RULE = 'Push token must be 1–4,096 visible ASCII characters';

export const pushRegistrationSchema = z.object({
  pushToken: z.string(TOKEN_RULE).regex(/^[!-~]{1,4096}$/, TOKEN_RULE),
});

const receiptsSchema = z.array(idSchema).max(200, 'Acknowledge at most 200 alerts at a time');

/** Event ids, by what was shown of each. */
export const alertReceiptsSchema = z.object({
  ids: receiptsSchema,
  reminderIds: receiptsSchema.default([]),
  calledOffIds: receiptsSchema.default([]),
});

const catchSchema = alertWindowSchema.extend({
  fate: z.enum(['send', 'hold', 'quiet', 'already-sent']).describe('`quiet`: over by the release'),
  heldUntil: instantSchema.nullable(),
});

const obstacleSchema = z.discriminatedUnion('cause', [
  z.object({
    cause: z.enum(['darkness', 'moon']),
    ceiling: z.int().describe('The best score of the next 48 hours under a perfect sky'),
    until: nightDateSchema.nullable().describe('The first night on which the rule can be met'),
  }),
  z.object({
    cause: z.literal('weather'),
    reachable: z.int().describe('The highest minimum score that a run of this length meets'),
  }),
  z.object({ cause: z.literal('no-forecast') }),
]);

export const rulePreviewSchema = z.object({
  catches: z.array(catchSchema),
  obstacle: obstacleSchema.nullable().describe('Why nothing is caught'),
});

export type RuleSettings = z.infer<typeof ruleSettingsSchema>;
export type RuleCriteria = Pick<RuleSettings, 'minScore' | 'minRunHours' | 'ignoreMoon'>;
export type QuietHours = Pick<RuleSettings, 'quietStart' | 'quietEnd'>;
export type AlertRule = z.infer<typeof alertRuleSchema>;
export type AlertWindow = z.infer<typeof alertWindowSchema>;
export type AlertState = z.infer<typeof alertStateSchema>;
export type NoticeKind = z.infer<typeof noticeKindSchema>;
export type UnsentReason = z.infer<typeof unsentReasonSchema>;
export type AlertInbox = z.infer<typeof alertInboxSchema>;
export type AlertReceipts = z.infer<typeof alertReceiptsSchema>;
export type AlertEvent = z.infer<typeof alertEventSchema>;
export type SiteAlert = z.infer<typeof siteAlertSchema>;
export type AlertNotice = z.infer<typeof alertNoticeSchema>;
export type RuleCatch = z.infer<typeof catchSchema>;
export type Obstacle = z.infer<typeof obstacleSchema>;
export type RulePreview = z.infer<typeof rulePreviewSchema>;

export const DEFAULT_RULE: RuleSettings = {
  minScore: 75,
  minRunHours: 2,
  quietStart: null,
  quietEnd: null,
  ignoreMoon: false,
  remind: false,
  enabled: true,
};
