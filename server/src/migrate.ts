import {exitOnStartupError, readDatabaseUrl} from './configuration.js';
import {migrateDatabase} from './database/migrations.js';
import {createLogger} from './logger.js';

try {
  await migrateDatabase(readDatabaseUrl(process.env), createLogger('info'));
} catch (error) {
  exitOnStartupError(error);
}
