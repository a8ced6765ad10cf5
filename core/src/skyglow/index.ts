export * from './darkerNearby';
export * from './lights';
export * from './lightsFile';
export * from './skyglow';
