export * from './frames';
export * from './rules';
export * from './schemas';
