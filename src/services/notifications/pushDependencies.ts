export type PushDependencies = object;
