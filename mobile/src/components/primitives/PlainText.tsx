import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';
import type { SharedProp } from './elementProps';

// A browser scales text, lets it be selected and shows a press without being asked.
type PhoneProp =
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'selectable'
  | 'onPressIn'
  | 'onPressOut';

export type PlainTextProps = Pick<TextProps, SharedProp | PhoneProp | 'numberOfLines' | 'onPress'>;

/** React Native's `Text`, with only the props that its light browser twin can stand in for. */
export const PlainText: ComponentType<PlainTextProps> = Text;
