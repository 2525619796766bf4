import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {type Configuration, readConfiguration} from '../src/configuration.js';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '..');

/** Takes each value from the environment, else from .env, else from .env.example. */
export function loadDevelopmentConfiguration(): Configuration {
  for (const fileName of ['.env', '.env.example']) {
    const path = resolve(SERVER_DIRECTORY, '..', fileName);
    if (existsSync(path)) {
      process.loadEnvFile(path);
    }
  }
  const configuration = readConfiguration(process.env);
  if ('S3_BUCKET' in configuration) {
    return configuration;
  }
  return {
    ...configuration,
    MEDIA_DIRECTORY: resolve(SERVER_DIRECTORY, configuration.MEDIA_DIRECTORY),
  };
}
