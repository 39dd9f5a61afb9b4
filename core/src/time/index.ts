export * from './dayType';
export * from './localTime';
