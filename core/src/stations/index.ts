export * from './blend';
export * from './history';
export * from './wording';
