import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { StartupError } from './errors';

export const DEFAULT_DATA_DIR = envPaths('stargazing-forecast', { suffix: '' }).data;

function wholeNumber(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

/** With no slash at its end, so that a path can be added. */
const baseUrl = (example: string) =>
  urlOf(/^https?$/, example)
    .refine(url => !/[?#]/.test(url), `must be a URL such as ${example}`)
    .transform(url => url.replace(/\/+$/, ''));

const origin = (fallback: string) => baseUrl(fallback).default(fallback);

const mailSender = z.string().refine(text => {
  const [sender, ...others] = addressparser(text, { flatten: true });
  const address = sender?.address ?? '';
  return others.length === 0 && text.includes(address) && z.regexes.html5Email.test(address);
}, 'must be one sender, such as Stargazing Forecast <sky@example.org>');

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or CIDR ranges')
  .refine(
    range => !range.endsWith('/0'),
    "must name your proxy, not every address: anyone could then forge a caller's address"
  );

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean)
    )
    .pipe(z.array(item))
    .default([]);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(8080),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database')
      .optional(),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    OPEN_METEO_URL: origin('https://api.open-meteo.com'),
    OPEN_METEO_AIR_URL: origin('https://air-quality-api.open-meteo.com'),
    OPEN_METEO_KEY: z.string().optional(),
    OPEN_METEO_DAILY_CALLS: wholeNumber(1, 1_000_000_000).optional(),
    STATIONS_URL: origin('https://aviationweather.gov'),
    SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
    MAIL_FROM: mailSender.optional(),
    PUBLIC_URL: baseUrl('https://sky.example.org').optional(),
    MODERATOR_EMAILS: listOf(z.email('must be email addresses with commas between them')),
    ALLOW_TEST_PURCHASES: z.stringbool('must be true or false').optional(),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(600),
    TRUSTED_PROXIES: listOf(proxyAddress),
    CORS_ORIGINS: listOf(urlOf(/^https?$/, 'https://app.example.org')),
    DISABLED_JOBS: listOf(z.string()),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    // The sources and the bundle both lie two folders below the project's root.
    WEB_DIR: z.string().default(fileURLToPath(new URL('../../mobile/dist/web', import.meta.url))),
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

export type Environment = Record<string, string | undefined>;

/** Docker's `--env-file` and Windows' `set` keep the quotes that a shell would remove. */
const unquoted = (value: string) => value.replace(/^"(.*)"$|^'(.*)'$/, '$1$2');

export function readConfig(environment: Environment, { demo = false } = {}) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    unquoted(value?.trim() ?? '') || undefined,
  ]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!env) {
    const faults = error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new StartupError([...new Set(faults)].join('; '));
  }
  return {
    demo,
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    dataDir: resolve(env.DATA_DIR),
    openMeteoUrl: env.OPEN_METEO_URL,
    openMeteoAirUrl: env.OPEN_METEO_AIR_URL,
    openMeteoKey: env.OPEN_METEO_KEY,
    openMeteoDailyCalls: env.OPEN_METEO_DAILY_CALLS,
    stationsUrl: env.STATIONS_URL,
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    publicUrl: env.PUBLIC_URL,
    moderatorEmails: env.MODERATOR_EMAILS,
    allowTestPurchases: env.ALLOW_TEST_PURCHASES ?? !env.SMTP_URL,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustedProxies: env.TRUSTED_PROXIES,
    corsOrigins: env.CORS_ORIGINS,
    disabledJobs: env.DISABLED_JOBS,
    logLevel: env.LOG_LEVEL,
    webDir: resolve(env.WEB_DIR),
  };
}

export type Config = ReturnType<typeof readConfig>;
