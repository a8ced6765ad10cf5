export * from './advice';
export * from './cautions';
export * from './describeHour';
export * from './judgeNight';
export * from './sights';
export * from './wording';
export { judgeHour, type JudgedHour } from './judgedHour';
