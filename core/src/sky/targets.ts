import {
  Body,
  Illumination,
  MakeTime,
  RotateVector,
  Rotation_GAL_EQJ,
  Rotation_EQJ_EQD,
  Vector as AstronomyVector,
} from 'astronomy-engine';
import type { Coordinates } from '../schemas';
import { overlapOf, type Span } from '../time';
import { longestOf, trackAltitude } from './altitudeTrack';
import { apparentVector, vectorOf, type Vector } from './ephemeris';
import type { NightSky } from './nightSky';
import { viewFrom, type SkyPosition } from './positions';

export interface SkyTarget {
  name: string;
  /** When it stands clear of the horizon in a sky dark enough for it. */
  up: Span | null;
  positionAt(time: number): SkyPosition;
}

export interface Planet extends SkyTarget {
  magnitude: number;
}

export interface NightTargets {
  moon: SkyTarget;
  /** Brightest first, and only those that are up at some time. */
  planets: Planet[];
  milkyWayCore: SkyTarget;
}

const BRIGHT_PLANETS = [Body.Mercury, Body.Venus, Body.Mars, Body.Jupiter, Body.Saturn];
const PLANET_MIN_ALTITUDE = 5;
const CORE_MIN_ALTITUDE = 10;
const FAINTEST_PLANET_MAGNITUDE = 2;
const FAR_AWAY_AU = 1e9;

function galacticCentre(time: number): Vector {
  const moment = MakeTime(new Date(time));
  const centre = RotateVector(Rotation_GAL_EQJ(), new AstronomyVector(FAR_AWAY_AU, 0, 0, moment));
  return RotateVector(Rotation_EQJ_EQD(moment), centre);
}

export function nightTargets(site: Coordinates, sky: NightSky): NightTargets {
  const view = viewFrom(site);
  const middle = (sky.span.start + sky.span.end) / 2;

  function target(
    name: string,
    vector: Vector,
    minAltitude: number,
    darkEnough: Span | null
  ): SkyTarget {
    const positionAt = (time: number) => view(vector, time);
    const track = darkEnough && trackAltitude(time => positionAt(time).altitude, darkEnough);
    return { name, positionAt, up: track && longestOf(track.spansAbove(minAltitude)) };
  }

  // A planet moves under a degree between midnight and either end of the night.
  const planets = BRIGHT_PLANETS.map(body => {
    const vector = apparentVector(body, middle);
    return { body, ...target(body, vector, PLANET_MIN_ALTITUDE, sky.stages.nautical) };
  })
    .filter(planet => planet.up)
    .map(({ body, ...planet }) => ({
      ...planet,
      magnitude: Illumination(body, new Date(middle)).mag,
    }))
    .filter(planet => planet.magnitude <= FAINTEST_PLANET_MAGNITUDE)
    .sort((a, b) => a.magnitude - b.magnitude);

  const afterSunset = sky.stages.civil;
  const moonAfterSunset = sky.moonUp.flatMap(
    up => (afterSunset && overlapOf(up, afterSunset)) ?? []
  );
  const centre = galacticCentre(middle);
  return {
    moon: {
      name: 'Moon',
      positionAt: time => view(vectorOf('moon', time), time),
      up: longestOf(moonAfterSunset),
    },
    planets,
    milkyWayCore: target('Milky Way core', centre, CORE_MIN_ALTITUDE, sky.stages.night),
  };
}
