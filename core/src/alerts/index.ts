export * from './evaluateAlert';
export * from './leaveTime';
export * from './platformConditions';
export * from './pushText';
