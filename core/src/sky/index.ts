export * from './darkSeason';
export * from './moonPhase';
export * from './nightSky';
export { skyAt, type HourSky, type SkyPosition } from './positions';
export * from './targets';
export * from './tonight';
