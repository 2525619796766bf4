import {randomBytes} from 'node:crypto';
import type {TestProject} from 'vitest/node';
import {
  dropDatabase,
  prepareDatabase,
  replaceDatabaseName,
} from '../../dev/database.js';
import {loadDevelopmentConfiguration} from '../../dev/environment.js';
import {createLogger} from '../../src/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database per run, which each test file clones. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const {DATABASE_URL} = loadDevelopmentConfiguration();
  const templateUrl = replaceDatabaseName(
    DATABASE_URL,
    `vitrina_template_${randomBytes(6).toString('hex')}`,
  );
  await prepareDatabase(templateUrl, createLogger('silent'));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
