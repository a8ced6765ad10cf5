export * from './blend';
export * from './history';
export * from './observation';
export * from './wording';
