import { createElement } from 'react';
import { elementProps } from './elementProps';
import type { BoxProps } from './props';

// The app's drawings use only standard attributes, which a browser takes as they are. So do
// Lucide's icons, which metro.config.js points here.
const shape = (tag: string) =>
  function Shape({ testID, style, ...attributes }: BoxProps) {
    return createElement(tag, { ...elementProps('', { testID, style }), ...attributes });
  };

export const Circle = shape('circle');
export const Ellipse = shape('ellipse');
export const G = shape('g');
export const Line = shape('line');
export const Path = shape('path');
export const Polygon = shape('polygon');
export const Polyline = shape('polyline');
export const Rect = shape('rect');
export const Svg = shape('svg');
export const Text = shape('text');
