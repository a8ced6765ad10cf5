import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SharedProp } from './elementProps';

export type BoxProps = Pick<ViewProps, SharedProp | 'accessible'>;

/** A `View` that is never measured or touched, which a browser can draw for a fraction of the work. */
export const Box: ComponentType<BoxProps> = View;
