import type {Inference} from '../../src/adapters/inference/createInference.js';
import {exitOnStartupError} from '../../src/configuration.js';
import {createDependencies} from '../../src/createDependencies.js';
import {createLogger} from '../../src/logger.js';
import {prepareDatabase} from '../database.js';
import {loadDevelopmentConfiguration} from '../environment.js';
import {
  EMPLOYER,
  SAMPLE_CITIES,
  SAMPLE_PASSWORD,
  seedSampleData,
} from './seedSampleData.js';
import {getEmail} from './seedUsers.js';

/** The samples are activated without moderation, so the models need not be loaded. */
function skipInference(): Promise<Inference> {
  const rejectInference = (): Promise<never> =>
    Promise.reject(new Error('The seed loads no inference model'));
  return Promise.resolve({
    textRecognizer: {recognizeText: rejectInference},
    photoClassifier: {classifyPhoto: rejectInference},
    close: () => Promise.resolve(),
  });
}

async function runSeed(): Promise<void> {
  const configuration = loadDevelopmentConfiguration();
  const logger = createLogger(configuration.LOG_LEVEL);
  await prepareDatabase(configuration.DATABASE_URL, logger);
  const dependencies = await createDependencies(
    configuration,
    logger,
    skipInference,
  );
  const isAdded = await seedSampleData(dependencies).finally(() =>
    dependencies.close(),
  );

  console.log(
    isAdded ? 'Added the sample notices.' : 'The sample notices already exist.',
  );
  console.log(`Test logins, all with the password ${SAMPLE_PASSWORD}:`);
  for (const [name, {users}] of Object.entries(SAMPLE_CITIES)) {
    console.log(`  ${name}: ${users.slice(0, 3).map(getEmail).join(', ')}`);
  }
  console.log(`  Owner of the verified notices: ${getEmail(EMPLOYER)}`);
}

await runSeed().catch(exitOnStartupError);
