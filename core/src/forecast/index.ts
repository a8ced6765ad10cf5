export * from './ageing';
export * from './buildForecast';
export { CELL_HOURS, cellSpan, weatherOf } from './cells';
export { blendedHours, type ForecastSource } from './source';
export * from './tonight';
