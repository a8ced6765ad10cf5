export * from './instants';
export * from './nights';
export * from './zones';
