export * from './account';
export * from './forecast';
export * from './hour';
export * from './judgement';
export * from './location';
export * from './premium';
export * from './primitives';
export * from './station';
