import { Path } from '@components/primitives/Svg';
import { useTheme } from '@theme';
import { boundsOf, roundNumberBelow, toScreen, worldSize, type Viewport } from './viewport';

const MAX_GAP = 160;
const MAX_STEP_DEGREES = 30;

function multiplesBetween(low: number, high: number, step: number): number[] {
  const first = Math.ceil(low / step);
  return Array.from(
    { length: Math.floor(high / step) - first + 1 },
    (_, at) => (first + at) * step
  );
}

/** Meridians and parallels, which show the map moving where there is nothing else to see. */
export function Graticule({ view }: { view: Viewport }) {
  const { mapColors } = useTheme();
  const { south, north, west, east } = boundsOf(view);
  const pointsPerDegree = worldSize(view.zoom) / 360;
  const step = Math.min(MAX_STEP_DEGREES, roundNumberBelow(MAX_GAP / pointsPerDegree));
  const lines = [
    ...multiplesBetween(west, east, step).map(
      lon => `M${(lon - west) * pointsPerDegree} 0V${view.height}`
    ),
    ...multiplesBetween(south, north, step).map(
      lat => `M0 ${toScreen(view, { lat, lon: 0 }).y}H${view.width}`
    ),
  ];
  return <Path d={lines.join('')} stroke={mapColors.grid} strokeWidth={1} />;
}
