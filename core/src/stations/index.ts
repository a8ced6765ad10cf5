export * from './blend';
export * from './history';
