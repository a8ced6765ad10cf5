export * from './summitCloud';
