export type MapDependencies = object;
