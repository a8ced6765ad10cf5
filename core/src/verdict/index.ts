export * from './cautions';
export { judgeHour, type JudgedHour } from './judgedHour';
export * from './judgeNight';
export * from './wording';
