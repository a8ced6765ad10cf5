import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, statusColors, typography, type TextVariant } from '@theme';

const tones = {
  strong: colors.textStrong,
  normal: colors.text,
  soft: colors.textSoft,
  faint: colors.textFaint,
  link: colors.link,
  onStatus: colors.onStatus,
  ...statusColors,
};

export type Tone = keyof typeof tones;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'normal', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: tones[tone], textAlign: align }, style]}
    />
  );
}
