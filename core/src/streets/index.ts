export * from './polyline';
export * from './walkingSpeed';
