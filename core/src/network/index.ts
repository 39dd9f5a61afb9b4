export * from './loadNetwork';
export * from './lookups';
export * from './networkTypes';
export * from './schedule';
export * from './searchStations';
