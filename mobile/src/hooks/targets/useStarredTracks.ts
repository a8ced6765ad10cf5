import { placeTargets } from '@stargazing/core/targets';
import { useMemo } from 'react';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useNightSky } from '@hooks/forecast/useNightSky';
import type { SiteView } from '@utils/forecast/siteView';
import { useCatalogue } from './useCatalogue';
import { useStars } from './useStars';

// More lines than this cannot be told apart beside the score, the cloud and the Moon.
const MOST_TRACKS = 3;
const LOWEST_PEAK = 5;

export interface StarredTrack {
  name: string;
  altitudeAt(time: number): number;
}

/** At the Astrophoto level, the starred targets that stand highest in a night. */
export function useStarredTracks(view: SiteView, date: string): StarredTrack[] {
  const { data: catalogue } = useCatalogue();
  const { isPhotographer } = useDetailLevel();
  const { starred } = useStars();
  const sky = useNightSky(view, date);
  const { site } = view;

  return useMemo(() => {
    // The chart draws the Moon already.
    const targets = (catalogue ?? []).filter(
      ({ id, kind }) => isPhotographer && kind !== 'moon' && starred.includes(id)
    );
    return placeTargets(targets, site, sky)
      .filter(({ peak }) => peak.altitude >= LOWEST_PEAK)
      .sort((a, b) => b.peak.altitude - a.peak.altitude)
      .slice(0, MOST_TRACKS)
      .map(({ target, course }) => ({
        name: target.name,
        altitudeAt: time => course.positionAt(time).altitude,
      }));
  }, [catalogue, isPhotographer, starred, site, sky]);
}
