export * from './advice';
export * from './cautions';
export * from './cautionWording';
export * from './describeHour';
export * from './judgeNight';
export * from './wording';
export { isClearHour, isWeatherInTheWay, judgeHour, type JudgedHour } from './judgedHour';
export { exactSpanOf, nightHoursOf, type NightHours } from './nightHours';
export { describeSummit, scoreAboveCloud } from './summit';
