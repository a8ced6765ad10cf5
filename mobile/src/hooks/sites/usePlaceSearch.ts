import {
  foldName,
  looksLikeCoordinates,
  MIN_QUERY_LENGTH,
  parseCoordinates,
  searchPlaces,
  type Gazetteer,
} from '@stargazing/core/places';
import type { Coordinates } from '@stargazing/core/schemas';
import { useMemo, useState } from 'react';
import type { Spot } from '@utils/sites/spot';
import { useGazetteer } from '@hooks/common/useBundledData';

type Outcome =
  | { kind: 'found'; spots: Spot[] }
  | { kind: 'unreadable'; problem: string }
  | { kind: 'idle' | 'loading' | 'none' };

function outcomeOf(text: string, gazetteer: Gazetteer | null, near?: Coordinates): Outcome {
  if (looksLikeCoordinates(text)) {
    const reading = parseCoordinates(text);
    return 'problem' in reading
      ? { kind: 'unreadable', problem: reading.problem }
      : { kind: 'found', spots: [reading.coordinates] };
  }
  if (foldName(text).length < MIN_QUERY_LENGTH) {
    return { kind: 'idle' };
  }
  if (!gazetteer) {
    return { kind: 'loading' };
  }
  const places = searchPlaces(gazetteer, text, { near });
  return places.length > 0
    ? { kind: 'found', spots: places.map(place => ({ lat: place.lat, lon: place.lon, place })) }
    : { kind: 'none' };
}

/** One field for both a place's name and coordinates. */
export function usePlaceSearch(near: Coordinates | undefined) {
  const [text, setText] = useState('');
  const { data, hasFailed, retry } = useGazetteer();
  const outcome = useMemo(() => outcomeOf(text, data, near), [text, data, near]);
  return { text, setText, outcome, hasFailed, retry };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
