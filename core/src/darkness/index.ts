export * from './bands';
export * from './siteSky';
