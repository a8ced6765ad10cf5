export * from './frames';
export * from './rules';
export * from './schemas';
export * from './senders';
