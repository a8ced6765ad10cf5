/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function tint(colour: string, opacity: number): string {
  const channels = [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

const page = '#020617';
const surface = '#0F172A';
const white = '#FFFFFF';

export const colors = {
  page,
  /** Lies over a background image, so that text keeps its contrast even on a white star. */
  veil: tint(page, 0.7),
  scrim: tint(page, 0.8),
  surface,
  card: tint(surface, 0.8),
  edge: tint(white, 0.1),
  faintFill: tint(white, 0.05),
  muted: '#1E293B',
  raised: '#334155',
  divider: tint('#334155', 0.5),
  control: '#64748B',
  textStrong: '#F8FAFC',
  text: '#E2E8F0',
  textSoft: '#CBD5E1',
  /** Too faint for a background image: use it on cards only. */
  textFaint: '#94A3B8',
  onStatus: page,
  accent: '#6366F1',
  accentText: '#A5B4FC',
  button: '#4F46E5',
  link: '#60A5FA',
  good: '#34D399',
  fair: '#FBBF24',
  poor: '#F87171',
  strip: '#1F2937',
  transparent: 'transparent',
} as const;

export const statusColors = {
  good: colors.good,
  fair: colors.fair,
  poor: colors.poor,
  info: colors.link,
  accent: colors.accentText,
  neutral: colors.textSoft,
} as const;

export type Status = keyof typeof statusColors;

export const statusTint = (status: Status): string => tint(statusColors[status], 0.12);

export const chartColors = {
  score: colors.good,
  grid: colors.muted,
  tick: colors.textFaint,
  cloud: { low: '#CBD5E1', mid: '#7DD3FC', high: '#C4B5FD' },
  twilight: {
    day: '#334155',
    civil: '#27365C',
    nautical: '#1A2548',
    astro: '#101833',
    night: page,
  },
  sun: '#FDBA74',
  moon: '#FEF3C7',
  moonShadow: colors.muted,
  rain: '#60A5FA',
  snow: '#E0F2FE',
  frost: '#67E8F9',
} as const;
