export type { RuleContext } from './decision';
export * from './evaluation';
export * from './preview';
export * from './quietHours';
export { siteHoursOf } from './runs';
export * from './schemas';
export * from './plannedNotices';
export * from './wording';
