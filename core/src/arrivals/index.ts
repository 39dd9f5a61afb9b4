export * from './arrivalDisplayState';
export * from './projectArrivals';
export * from './segmentSeconds';
export * from './trainRuns';
