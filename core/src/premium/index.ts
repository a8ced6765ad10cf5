export * from './entitlement';
export * from './fit';
export * from './week';
