export * from './leaveTime';
export * from './pushText';
