// Each primitive takes only the props that its browser twin can honour, or has no need of.
import type { PressableProps, TextProps, ViewProps } from 'react-native';

export type AriaProp = Extract<keyof ViewProps, `aria-${string}`>;
export type SharedProp = 'children' | 'style' | 'testID' | 'role' | AriaProp;

export type BoxProps = Pick<ViewProps, SharedProp | 'accessible'>;

export type PlainTextProps = Pick<
  TextProps,
  | SharedProp
  | 'numberOfLines'
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'selectable'
  | 'onPress'
  | 'onPressIn'
  | 'onPressOut'
>;

export type PressAreaProps = BoxProps &
  Pick<PressableProps, 'onPress' | 'onLongPress' | 'disabled' | 'hitSlop' | 'accessibilityHint'>;
