export * from './darkSeason';
export * from './hourStretches';
export * from './moonPhase';
export * from './nightSky';
export { skyAt, type HourSky, type SkyPosition } from './positions';
export * from './targets';
export * from './tonight';
