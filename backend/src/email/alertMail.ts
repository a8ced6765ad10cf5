import escapeHtml from 'escape-html';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { MailSection, MailWords } from '@stargazing/core/alerts';
import { button, COLORS, htmlDocument } from './html';
import type { Mail } from './mailer';

export const UNSUBSCRIBE_PATH = '/alert-mail/unsubscribe';

const WHY = 'You get this because you turned on alert emails in Stargazing Forecast.';
const CREDIT = 'Weather data by Open-Meteo.com.';
const OPEN_NIGHT = "Open this night's forecast";

interface Links {
  publicUrl: string;
  token: string;
}

const nightUrl = ({ alert }: MailSection, publicUrl: string) =>
  `${publicUrl}/app/sites/${alert.locationId}?night=${alert.window.night}`;

function textOf(words: MailWords, publicUrl: string, unsubscribeUrl: string): string {
  const sections = words.sections.map(section => [
    section.alert.locationName,
    section.night,
    section.window,
    section.watchOuts,
    section.reason,
    `${OPEN_NIGHT}: ${nightUrl(section, publicUrl)}`,
  ]);
  const footer = [WHY, `Unsubscribe: ${unsubscribeUrl}`, CREDIT];
  const paragraphs = [[words.headline], ...sections, [words.forecastAge], footer];
  const text = paragraphs.map(lines => lines.filter(Boolean).join('\n')).filter(Boolean);
  return `${text.join('\n\n')}\n`;
}

const line = (text: string | null, style: string) =>
  text ? `<p style="margin:0 0 8px;${style}">${escapeHtml(text)}</p>` : '';

function cardOf(section: MailSection, publicUrl: string): string {
  const { kind, locationName } = section.alert;
  const windowColor = kind === 'called-off' ? COLORS.poor : COLORS.strong;
  return `<div style="margin:0 0 12px;padding:16px;border-radius:12px;background:${COLORS.card}">
<h2 style="margin:0;font-size:18px;color:${COLORS.strong}">${escapeHtml(locationName)}</h2>
${line(section.night, `color:${COLORS.faint}`)}
${line(section.window, `font-weight:600;color:${windowColor}`)}
${line(section.watchOuts, `color:${COLORS.fair}`)}
${line(section.reason, '')}
<a href="${escapeHtml(nightUrl(section, publicUrl))}" style="${button}">${OPEN_NIGHT}</a>
</div>`;
}

function htmlOf(words: MailWords, publicUrl: string, unsubscribeUrl: string): string {
  const small = `font-size:13px;color:${COLORS.faint}`;
  const unsubscribe = `<a href="${escapeHtml(unsubscribeUrl)}" style="color:${COLORS.link}">Unsubscribe</a>`;
  return htmlDocument(
    words.headline,
    `${words.sections.map(section => cardOf(section, publicUrl)).join('\n')}
${line(words.forecastAge, small)}
<p style="margin:16px 0 8px;${small}">${WHY} ${unsubscribe}</p>
${line(CREDIT, small)}`
  );
}

/** The mail in text and HTML, with RFC 8058's one-click unsubscribe. */
export function renderAlertMail(words: MailWords, { publicUrl, token }: Links): Omit<Mail, 'to'> {
  const unsubscribeUrl = `${publicUrl}${UNSUBSCRIBE_PATH}?token=${token}`;
  return {
    // A mail program would decode a site's name that looks like one of RFC 2047's encoded words.
    subject: words.subject.includes('=?') ? encodeWord(words.subject, 'B', 52) : words.subject,
    text: textOf(words, publicUrl, unsubscribeUrl),
    html: htmlOf(words, publicUrl, unsubscribeUrl),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
