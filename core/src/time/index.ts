export * from './instants';
export * from './nights';
export * from './remembered';
export * from './zones';
