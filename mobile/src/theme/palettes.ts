/** The colours that a theme is mixed from. Each is `#RRGGBB`. */
export const standardPalette = {
  page: '#020617',
  surface: '#0F172A',
  /** Laid on thinly, for edges and faint fills. */
  highlight: '#FFFFFF',
  muted: '#1E293B',
  raised: '#334155',
  control: '#64748B',
  strip: '#1F2937',
  textStrong: '#F8FAFC',
  text: '#E2E8F0',
  textSoft: '#CBD5E1',
  /** Too faint for a background image: use it on cards only. */
  textFaint: '#94A3B8',
  accent: '#6366F1',
  accentText: '#A5B4FC',
  button: '#4F46E5',
  link: '#60A5FA',
  good: '#34D399',
  fair: '#FBBF24',
  poor: '#F87171',
  lowCloud: '#CBD5E1',
  midCloud: '#7DD3FC',
  highCloud: '#C4B5FD',
  civilTwilight: '#27365C',
  nauticalTwilight: '#1A2548',
  astroTwilight: '#101833',
  sun: '#FDBA74',
  moon: '#FEF3C7',
  rain: '#60A5FA',
  snow: '#E0F2FE',
  frost: '#67E8F9',
};

export type Palette = typeof standardPalette;
