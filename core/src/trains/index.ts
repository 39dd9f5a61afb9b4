export * from './angles';
export * from './geographicPaths';
export * from './motionSampling';
export * from './trackPath';
export * from './trainFeatures';
export * from './trainMotion';
export * from './trainProgress';
