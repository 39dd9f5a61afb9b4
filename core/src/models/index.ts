export * from './alert';
export * from './feed';
export * from './network';
export * from './push';
export * from './rider';
export * from './route';
export * from './streets';
