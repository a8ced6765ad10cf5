import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type TextVariant, type Theme } from '@theme';

export type Tone = keyof Theme['textColors'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'normal', align, style, ...props }: TextProps) {
  const { textColors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: textColors[tone], textAlign: align }, style]}
    />
  );
}
