export * from './arrivalDisplayState';
