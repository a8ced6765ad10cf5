import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { PlainTextProps } from './props';

/** Text with no look of its own. */
export const PlainText: ComponentType<PlainTextProps> = Text;
