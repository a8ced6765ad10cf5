export * from './ageing';
export * from './buildForecast';
export { describeBlockHour, type AgedHour } from './blockHours';
export { CELL_HOURS, cellCautions, cellSpan, isInWindow, weatherOf } from './cells';
export { blendedHours, modelHourAt, type ForecastSource } from './source';
export * from './tonight';
