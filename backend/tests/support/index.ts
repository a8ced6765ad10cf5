export * from './client';
export * from './clock';
export * from './databases';
export * from './server';
export * from './socket';
