export * from './dayType';
export * from './localTime';
export * from './nextOccurrence';
