import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './viewport';

/** Phones have no wheel. */
export function useWheelZoom(
  _surface: RefObject<View | null>,
  _zoomBy: (steps: number, anchor: Point) => void
): void {}
