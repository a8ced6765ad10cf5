import { Body, Illumination } from 'astronomy-engine';
import { unitVector } from './course';
import { apparentVector, type Vector } from './ephemeris';

export type PlanetName = 'Mercury' | 'Venus' | 'Mars' | 'Jupiter' | 'Saturn' | 'Uranus' | 'Neptune';

export const planetDirection = (name: PlanetName, time: number): Vector =>
  unitVector(apparentVector(Body[name], time));

export const planetMagnitude = (name: PlanetName, time: number): number =>
  Illumination(Body[name], new Date(time)).mag;
