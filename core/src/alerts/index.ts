export * from './leaveTime';
