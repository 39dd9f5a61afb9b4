export { NO_VARIABILITY } from './movement';
export { createRandom, type Random } from './random';
export { recordingSchema, replayRecording, type Recording } from './recording';
export { createSimulator, type Simulator, type SimulatorOptions } from './simulator';
export type { TrainStop } from './traffic';
export type { OperatorReply, WaitingTimeRow } from './wireFormat';
