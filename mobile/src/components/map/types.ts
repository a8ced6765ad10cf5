import type { Coordinates } from '@stargazing/core/schemas';
import type { MapFocus } from '@utils/sites/mapFocus';

export interface SiteMapProps {
  pin: Coordinates | null;
  /** The map moves here each time that it is given a new object. */
  focus: MapFocus;
  onPick: (point: Coordinates) => void;
}
