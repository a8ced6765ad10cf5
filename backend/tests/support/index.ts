export * from './client';
export * from './clock';
export * from './databases';
export * from './postgres';
export * from './process';
export * from './server';
export * from './socket';
