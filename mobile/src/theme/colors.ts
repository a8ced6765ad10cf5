import { redLightPalette, standardPalette, type Palette } from './palettes';

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function tint(colour: string, opacity: number): string {
  const channels = [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

export type Status = 'good' | 'fair' | 'poor' | 'info' | 'accent' | 'neutral';

/** Every colour that the app draws with, mixed from one palette. */
export function createTheme(palette: Palette) {
  const colors = {
    ...palette,
    /** Lies over a background image, so that text keeps its contrast even on a white star. */
    veil: tint(palette.page, 0.7),
    scrim: tint(palette.page, 0.8),
    card: tint(palette.surface, 0.8),
    edge: tint(palette.highlight, 0.1),
    faintFill: tint(palette.highlight, 0.05),
    divider: tint(palette.raised, 0.5),
    onStatus: palette.page,
    transparent: 'transparent',
  };
  const statusColors: Record<Status, string> = {
    good: colors.good,
    fair: colors.fair,
    poor: colors.poor,
    info: colors.link,
    accent: colors.accentText,
    neutral: colors.textSoft,
  };
  const filled = (status: Status) => ({ fill: statusColors[status], ink: colors.onStatus });
  const scoreColors: Record<Status, { fill: string; ink: string }> = {
    good: { fill: colors.goodFill, ink: colors.onGoodFill },
    fair: { fill: colors.fairFill, ink: colors.onFairFill },
    poor: { fill: colors.poorFill, ink: colors.onPoorFill },
    info: filled('info'),
    accent: filled('accent'),
    neutral: filled('neutral'),
  };
  return {
    colors,
    /** For a solid box with a figure on it. In red light, only brightness tells the bands apart. */
    scoreColors,
    statusColors,
    statusTint: (status: Status) => tint(statusColors[status], 0.12),
    textColors: {
      strong: colors.textStrong,
      normal: colors.text,
      soft: colors.textSoft,
      faint: colors.textFaint,
      link: colors.link,
      onStatus: colors.onStatus,
      ...statusColors,
    },
    chartColors: {
      score: colors.good,
      cloud: { low: colors.lowCloud, mid: colors.midCloud, high: colors.highCloud },
      twilight: {
        day: colors.raised,
        civil: colors.civilTwilight,
        nautical: colors.nauticalTwilight,
        astro: colors.astroTwilight,
        night: colors.page,
      },
      sun: colors.sun,
      moon: colors.moon,
      moonShadow: colors.muted,
      rain: colors.rain,
      snow: colors.snow,
      frost: colors.frost,
    },
    mapColors: {
      sea: colors.page,
      land: colors.muted,
      coast: tint(colors.link, 0.45),
      river: tint(colors.link, 0.22),
      border: colors.control,
      state: tint(colors.control, 0.5),
      grid: tint(colors.textFaint, 0.1),
      city: colors.text,
      town: colors.textFaint,
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

export const standardTheme = createTheme(standardPalette);
export const redLightTheme = createTheme(redLightPalette);
