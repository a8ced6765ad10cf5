import { Platform, type TextStyle } from 'react-native';

const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Each weight is a family of its own, named as its file is, so one name serves every platform. */
export const fonts = {
  regular: `Inter-Regular${fallback}`,
  medium: `Inter-Medium${fallback}`,
  semibold: `Inter-SemiBold${fallback}`,
  bold: `Inter-Bold${fallback}`,
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const figures: TextStyle = { fontVariant: ['tabular-nums'] };
const capitals: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.5 };

/** Keeps a figure or a range of times on one line. A phone does so for text that cannot shrink. */
export const unbroken = {
  flexShrink: 0,
  ...(Platform.OS === 'web' && { whiteSpace: 'pre' }),
} as TextStyle;

export const typography = {
  display: { ...face(fonts.bold, 32, 38), letterSpacing: -0.6 },
  title: { ...face(fonts.bold, 28, 34), letterSpacing: -0.4 },
  value: { ...face(fonts.bold, 24, 30), ...figures },
  section: face(fonts.bold, 20, 26),
  metric: { ...face(fonts.bold, 18, 24), ...figures },
  heading: face(fonts.semibold, 16, 22),
  large: face(fonts.regular, 16, 22),
  body: face(fonts.regular, 14, 20),
  bodyStrong: face(fonts.semibold, 14, 20),
  figure: { ...face(fonts.semibold, 14, 20), ...figures },
  label: face(fonts.medium, 13, 18),
  overline: { ...face(fonts.semibold, 13, 18), ...capitals },
  caption: face(fonts.regular, 12, 16),
  captionStrong: { ...face(fonts.semibold, 12, 16), ...figures },
  gridFigure: { ...face(fonts.semibold, 11.5, 14), ...figures, letterSpacing: -0.4 },
  gridLabel: { ...face(fonts.medium, 10.5, 14), ...figures, letterSpacing: -0.3 },
  micro: { ...face(fonts.medium, 11, 14), ...capitals },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
