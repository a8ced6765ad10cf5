export * from './recording';
export * from './schemas';
export * from './tally';
export * from './wording';
