export * from './bands';
export * from './outings';
export * from './siteSky';
