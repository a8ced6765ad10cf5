import { StyleSheet } from 'react-native';
import { PlainText } from '@components/primitives/PlainText';
import type { PlainTextProps } from '@components/primitives/props';
import { makeStyles, typography, type TextVariant, type Theme } from '@theme';

export type Tone = keyof Theme['textColors'];

export interface TextProps extends PlainTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'normal', align, style, ...props }: TextProps) {
  const tones = useTones();
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      {...props}
      style={[variants[variant], tones[tone], align && alignments[align], style]}
    />
  );
}

// Style sheets throughout, which a browser applies much faster than styles given inline.
const variants = StyleSheet.create(typography);

const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useTones = makeStyles(({ textColors }) => {
  const entries = Object.entries(textColors).map(([tone, color]) => [tone, { color }]);
  return Object.fromEntries(entries) as Record<Tone, { color: string }>;
});
