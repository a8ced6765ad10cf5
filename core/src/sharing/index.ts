export * from './sharedNight';
