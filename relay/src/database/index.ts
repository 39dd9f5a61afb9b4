export * from './databasePool';
export * from './migrateDatabase';
