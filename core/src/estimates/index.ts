export * from './agreement';
export * from './air';
export * from './condition';
export * from './dew';
export * from './seeing';
export * from './skyBrightness';
export * from './skyGlow';
export * from './transparency';
