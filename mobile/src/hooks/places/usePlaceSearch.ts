import {
  foldName,
  looksLikeCoordinates,
  MIN_QUERY_LENGTH,
  parseCoordinates,
  searchPlaces,
  type Gazetteer,
  type Place,
} from '@stargazing/core/places';
import type { Coordinates } from '@stargazing/core/schemas';
import { useMemo, useState } from 'react';
import type { Spot } from '@utils/sites/spot';
import { useGazetteer } from './useGazetteer';

type Outcome =
  | { kind: 'found'; spots: Spot[]; lookalikes: Spot[] }
  | { kind: 'unreadable'; problem: string }
  | { kind: 'idle' | 'loading' | 'none' };

const spotOf = (place: Place): Spot => ({ lat: place.lat, lon: place.lon, place });

function outcomeOf(text: string, gazetteer: Gazetteer | null, near?: Coordinates): Outcome {
  if (looksLikeCoordinates(text)) {
    const reading = parseCoordinates(text);
    return 'problem' in reading
      ? { kind: 'unreadable', problem: reading.problem }
      : { kind: 'found', spots: [reading.coordinates], lookalikes: [] };
  }
  if (foldName(text).length < MIN_QUERY_LENGTH) {
    return { kind: 'idle' };
  }
  if (!gazetteer) {
    return { kind: 'loading' };
  }
  const { matches, lookalikes } = searchPlaces(gazetteer, text, { near });
  return matches.length + lookalikes.length > 0
    ? { kind: 'found', spots: matches.map(spotOf), lookalikes: lookalikes.map(spotOf) }
    : { kind: 'none' };
}

/** One field for a place's name, coordinates or a map link. */
export function usePlaceSearch(near: Coordinates | undefined) {
  const [text, setText] = useState('');
  const { data, hasFailed, retry } = useGazetteer();
  const outcome = useMemo(() => outcomeOf(text, data, near), [text, data, near]);
  return { text, setText, outcome, hasFailed, retry };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
