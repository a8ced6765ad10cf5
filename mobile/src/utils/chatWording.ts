import { REPORT_REASONS, type Report, type ReportReason } from '@stargazing/core/chat';
import type { Formatter } from '@stargazing/core/format';
import { minuteOfDay, toMs } from '@stargazing/core/time';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { phoneOffsetAt } from './phoneZone';

const EXCERPT_LENGTH = 120;

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  'off-topic': 'Off-topic',
};

export const taggedName = (name: string, tag?: string): string => (tag ? `${name} ${tag}` : name);

export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

/** "2 × Spam, 1 × Abuse". */
export const describeReports = (reports: Report[]): string =>
  REPORT_REASONS.flatMap(reason => {
    const { length } = reports.filter(report => report.reason === reason);
    return length > 0 ? `${length} × ${REASON_LABELS[reason]}` : [];
  }).join(', ');

/** By the phone's clock: "21:40" today, else "Tue 5 Jan, 21:40". */
export function chatTime(format: Formatter, instant: string, now: number): string {
  const at = toMs(instant);
  const time = format.clockTime(minuteOfDay(at, phoneOffsetAt));
  const date = format.date(formatISO(at, { representation: 'date' }));
  return isSameDay(at, now) ? time : `${date}, ${time}`;
}
