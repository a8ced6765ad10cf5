import { createElement } from 'react';
import { elementProps } from './elementProps';
import type { BoxProps } from './props';

// The app's drawings use only standard attributes, which a browser takes as they are.
const shape = (tag: string) =>
  function Shape({ testID, style, ...attributes }: BoxProps) {
    return createElement(tag, { ...elementProps('', { testID, style }), ...attributes });
  };

export const Circle = shape('circle');
export const Ellipse = shape('ellipse');
export const G = shape('g');
export const Line = shape('line');
export const Path = shape('path');
export const Rect = shape('rect');
export const Svg = shape('svg');
export const Text = shape('text');
