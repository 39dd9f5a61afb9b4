export * from './evaluateAlert';
export * from './leaveTime';
export * from './platformConditions';
export * from './pushText';
export { SHIFT_THRESHOLD_MS } from './selectTrain';
