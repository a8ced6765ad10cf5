import { memo, useMemo } from 'react';
import { Circle, G, Text } from '@components/primitives/Svg';
import type { Gazetteer, Place } from '@stargazing/core/places';
import { fonts, useTheme } from '@theme';
import { chooseLabels, isCity, LABEL_OFFSET, labelFontSize, labellingView } from './labels';
import { toScreen, type Viewport } from './viewport';

const Label = memo(({ place }: { place: Place }) => {
  const { colors, mapColors } = useTheme();
  const townColour = isCity(place) ? mapColors.city : mapColors.town;
  const colour = place.kind ? colors.accentText : townColour;
  const lettering = {
    x: LABEL_OFFSET,
    y: 4,
    fontFamily: isCity(place) ? fonts.semibold : fonts.medium,
    fontSize: labelFontSize(place),
  };
  return (
    <>
      <Circle r={isCity(place) ? 2.5 : 1.75} fill={colour} />
      <Text {...lettering} stroke={mapColors.land} strokeWidth={3} strokeLinejoin="round">
        {place.name}
      </Text>
      <Text {...lettering} fill={colour}>
        {place.name}
      </Text>
    </>
  );
});

export function PlaceLabels({ gazetteer, view }: { gazetteer: Gazetteer; view: Viewport }) {
  const { x, y, zoom, width, height } = labellingView(view);
  const places = useMemo(
    () => chooseLabels(gazetteer, { x, y, zoom, width, height }),
    [gazetteer, x, y, zoom, width, height]
  );
  return places.map(place => {
    const at = toScreen(view, place);
    return (
      <G key={place.id} testID={`map-label-${place.name}`} transform={`translate(${at.x} ${at.y})`}>
        <Label place={place} />
      </G>
    );
  });
}
