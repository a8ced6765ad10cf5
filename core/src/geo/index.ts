export * from './greatCircle';
