export * from './coordinates';
export * from './folding';
export * from './gazetteer';
export * from './gazetteerFile';
export * from './nearby';
export * from './placeKinds';
export * from './search';
