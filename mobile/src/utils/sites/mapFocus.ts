import type { Coordinates } from '@stargazing/core/schemas';

export interface MapFocus extends Coordinates {
  /** As on web maps: 0 is the whole world, and each step halves what shows. */
  zoom: number;
}
