export * from './degrees';
export * from './greatCircle';
