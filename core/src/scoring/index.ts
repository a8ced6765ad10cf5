export * from './darkness';
export * from './hours';
export * from './score';
export * from './statistics';
