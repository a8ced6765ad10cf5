export * from './blend';
export * from './history';
export * from './observation';
export { cautionsOfGroup } from './presentWeather';
export * from './wording';
