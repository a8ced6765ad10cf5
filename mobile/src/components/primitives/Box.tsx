import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './props';

/** A `View` that is never measured or touched, which a browser draws for a fraction of the work. */
export const Box: ComponentType<BoxProps> = View;
