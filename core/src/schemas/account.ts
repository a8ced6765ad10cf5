import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';
import { nameKey, typedName } from './typedText';

export const DELETED_USER_NAME = 'Deleted user';
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_RULE = 'Enter an email address such as ana@example.org';

const emailSchema = z
  .string(EMAIL_RULE)
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_RULE).max(254, EMAIL_RULE));

const CODE_RULE = 'Enter the 6-digit code';

const codeSchema = z
  .string(CODE_RULE)
  .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_RULE);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** Random, and known to one device only. With it, a repeat after a lost reply signs in too. */
  clientId: z.string().min(16).max(100).optional(),
});

const displayNameSchema = typedName('Display name', 3, 24).refine(
  name => nameKey(name) !== nameKey(DELETED_USER_NAME),
  `"${DELETED_USER_NAME}" is reserved. Choose another name`
);

const timezoneSchema = z.string('Time zone must be a name such as Europe/Berlin').trim().max(64);
const unitsSchema = z.enum(['metric', 'imperial'], 'Units must be metric or imperial');
const windUnitSchema = z
  .enum(['kmh', 'mph', 'ms', 'knots'], 'Wind unit must be kmh, mph, ms or knots')
  .nullable()
  .describe('Null follows `units`');
const clockSchema = z.enum(['h24', 'h12'], 'Clock must be h24 or h12');

export const profileSchema = z.object({
  id: idSchema,
  authId: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: instantSchema,
  isModerator: z.boolean(),
  mutedUntil: instantSchema.nullable(),
  blockedIds: z.array(idSchema),
  units: unitsSchema,
  windUnit: windUnitSchema.default(null),
  clock: clockSchema,
  darkMode: z.boolean(),
  alertEmails: z.boolean().default(false),
  timezone: z.string(),
});

export const newProfileSchema = z.object({
  displayName: displayNameSchema,
  timezone: timezoneSchema.default('UTC'),
  units: unitsSchema.optional(),
  clock: clockSchema.optional(),
  darkMode: z.boolean().optional(),
});

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    timezone: timezoneSchema,
    units: unitsSchema,
    windUnit: windUnitSchema,
    clock: clockSchema,
    darkMode: z.boolean(),
    alertEmails: z.boolean('Alert emails must be true or false'),
  })
  .partial();

export const signedInSchema = z.object({ token: z.string(), profile: profileSchema.nullable() });

/** `GET /about`: which stand-ins the server runs with, so that the app can announce them. */
export const serverInfoSchema = z.object({
  sampleWeather: z.boolean(),
  codeDelivery: z.enum(['mail', 'terminal', 'fixed']),
  alertMail: z.enum(['mail', 'terminal', 'no-public-url']).nullable().default(null),
  testPurchases: z.boolean(),
});

export type Units = z.infer<typeof unitsSchema>;
export type WindUnit = NonNullable<z.infer<typeof windUnitSchema>>;
export type ClockStyle = z.infer<typeof clockSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type NewProfile = z.infer<typeof newProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;
