import type { Location } from '@stargazing/core/schemas';
import { DARKER_RADII_KM, darkerNearby } from '@stargazing/core/skyglow';
import { useMemo, useState } from 'react';
import { useGazetteer } from '@hooks/places/useGazetteer';
import { useSkyglow } from '@hooks/places/useSkyglow';

const USUAL_RADIUS_KM = 60;

export function useDarkerNearby({ lat, lon, bortle, estimatedSqm }: Location) {
  const [radiusKm, setRadiusKm] = useState<number>(USUAL_RADIUS_KM);
  const gazetteer = useGazetteer();
  const skyglow = useSkyglow();
  const places = useMemo(
    () =>
      gazetteer.data &&
      skyglow.data &&
      darkerNearby(gazetteer.data, skyglow.data, { lat, lon, bortle, estimatedSqm }, radiusKm),
    [gazetteer.data, skyglow.data, lat, lon, bortle, estimatedSqm, radiusKm]
  );
  return {
    places,
    radiusKm,
    setRadiusKm,
    widerKm: DARKER_RADII_KM.find(km => km > radiusKm),
    hasFailed: gazetteer.hasFailed || skyglow.hasFailed,
    retry() {
      gazetteer.retry();
      skyglow.retry();
    },
  };
}
