import { describe, expect, it } from 'vitest';
import { readConfig } from '../config';

const MAIL = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'Sky <sky@example.org>' };

describe('readConfig', () => {
  it('defaults to a local server that only this machine can reach', () => {
    expect(readConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      databaseUrl: undefined,
      mail: undefined,
      allowTestPurchases: true,
      moderatorEmails: [],
      trustedProxies: [],
    });
  });

  it('reads settings as people type them', () => {
    const config = readConfig({
      PORT: ' 9000 ',
      DATABASE_URL: '',
      MODERATOR_EMAILS: ' Ana@Example.org, ben@example.org;',
      OPEN_METEO_URL: 'http://127.0.0.1:9090/',
    });
    expect(config).toMatchObject({
      port: 9000,
      databaseUrl: undefined,
      moderatorEmails: ['ana@example.org', 'ben@example.org'],
      openMeteoUrl: 'http://127.0.0.1:9090',
    });
  });

  it.each([`"${MAIL.MAIL_FROM}"`, `'${MAIL.MAIL_FROM}'`])('takes the quotes off %s', MAIL_FROM => {
    expect(readConfig({ ...MAIL, MAIL_FROM }).mail.from).toBe(MAIL.MAIL_FROM);
  });

  it('refuses test purchases once mail is set up, unless told otherwise', () => {
    expect(readConfig(MAIL).allowTestPurchases).toBe(false);
    expect(readConfig({ ...MAIL, ALLOW_TEST_PURCHASES: '1' }).allowTestPurchases).toBe(true);
    expect(readConfig({ ALLOW_TEST_PURCHASES: 'false' }).allowTestPurchases).toBe(false);
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://db/sky'],
    ['STATIONS_URL', 'localhost:9090'],
    ['SMTP_URL', 'mail.example.org'],
    ['MODERATOR_EMAILS', 'ana'],
    ['ALLOW_TEST_PURCHASES', 'perhaps'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['TRUSTED_PROXIES', '127.0.0.1, ::/0'],
    ['MAIL_FROM', 'Sky @ Night'],
    ['MAIL_FROM', 'sky@example.org, moon@example.org'],
    ['PUBLIC_URL', 'sky.example.org'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readConfig({ ...MAIL, [name]: value })).toThrow(
      new RegExp(`^${name} must [^\n]+$`)
    );
  });

  it('asks for a sender with a mail server', () => {
    expect(() => readConfig({ SMTP_URL: MAIL.SMTP_URL })).toThrow('MAIL_FROM must be set');
  });
});
