import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runOnce} from 'graphile-worker';
import type {Pool, QueryResultRow} from 'pg';
import supertest from 'supertest';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {dropDatabase} from '../../dev/database.js';
import {createDiskMediaStorage} from '../../src/adapters/media/diskMediaStorage.js';
import {createApp} from '../../src/app.js';
import {
  enqueueJob,
  type JobName,
  type JobPayloads,
} from '../../src/database/jobQueue.js';
import {createPool} from '../../src/database/pool.js';
import {queryColumn, queryRows} from '../../src/database/queries.js';
import type {Dependencies} from '../../src/dependencies.js';
import {createRunnerOptions} from '../../src/jobRunner.js';
import {createLogger} from '../../src/logger.js';
import {type RunningServer, startServer} from '../../src/server.js';
import {Fakes, TestClock} from './fakes.js';
import {clearTables, createTestDatabase} from './testDatabase.js';

type DependencyOverrides = (defaults: Dependencies) => Partial<Dependencies>;

/** The HTTP and WebSocket server on a database of its own. Jobs run only in `drainJobs`. */
export class TestServer {
  clock = new TestClock();
  fakes = new Fakes();
  logLines: string[] = [];
  // Assigned by `start`.
  databaseUrl!: string;
  mediaDirectory!: string;
  dependencies!: Dependencies;
  running!: RunningServer;

  get pool(): Pool {
    return this.dependencies.pool;
  }

  get url(): string {
    return `http://127.0.0.1:${this.running.port}`;
  }

  async start(override?: DependencyOverrides): Promise<void> {
    this.databaseUrl = await createTestDatabase();
    this.mediaDirectory = await mkdtemp(join(tmpdir(), 'vitrina-media-'));
    const logger = createLogger('info', {
      write: line => this.logLines.push(line),
    });
    const defaults: Dependencies = {
      settings: {
        publicUrl: '',
        authSecret: 'a-secret-that-only-the-tests-use',
        contactEmail: 'operator@example.com',
        trustedProxyCount: 0,
      },
      pool: createPool(this.databaseUrl, logger, 10),
      logger,
      clock: {now: () => this.clock.now()},
      mailer: {send: message => this.fakes.sendMail(message)},
      mediaStorage: await createDiskMediaStorage(this.mediaDirectory),
      pushGateway: {
        register: token => this.fakes.registerPushToken(token),
        send: (userId, payload) => this.fakes.sendPush(userId, payload),
      },
      textRecognizer: {
        recognizeText: (jpeg, options) =>
          this.fakes.recognizeText(jpeg, options),
      },
      photoClassifier: {classifyPhoto: jpeg => this.fakes.classifyPhoto(jpeg)},
    };
    this.dependencies = {...defaults, ...override?.(defaults)};
    this.running = await startServer(
      this.dependencies,
      createApp(this.dependencies),
      0,
      '127.0.0.1',
    );
    this.dependencies.settings.publicUrl = this.url;
  }

  async reset(): Promise<void> {
    await clearTables(this.pool);
    for (const key of await this.listMediaFiles()) {
      await rm(join(this.mediaDirectory, key));
    }
    this.clock = new TestClock();
    this.fakes = new Fakes();
    this.logLines = [];
  }

  async stop(): Promise<void> {
    await this.running.stop();
    await this.pool.end();
    await dropDatabase(this.databaseUrl);
    await rm(this.mediaDirectory, {recursive: true});
  }

  /** Returns a client that sends the user's token, or none for a guest. */
  request(user?: {token: string}): supertest.Agent {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, {type: 'bearer'}) : agent;
  }

  query<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<Row[]> {
    return queryRows<Row>(this.pool, text, values);
  }

  listMediaFiles(): Promise<string[]> {
    return readdir(this.mediaDirectory);
  }

  /** Runs every job that is due, including those that they enqueue. Throws if one fails. */
  async drainJobs(concurrency = 1): Promise<void> {
    await runOnce({...createRunnerOptions(this.dependencies), concurrency});
    const errors = await queryColumn<string>(
      this.pool,
      'SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    if (errors.length > 0) {
      throw new Error(`Jobs failed: ${errors.join('; ')}`);
    }
  }

  /** Makes the delayed jobs due, then drains. */
  async drainDelayedJobs(): Promise<void> {
    await this.query(
      'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
    );
    await this.drainJobs();
  }

  /** For scheduled jobs. */
  async runJob<Name extends JobName>(
    name: Name,
    payload: JobPayloads[Name],
  ): Promise<void> {
    await enqueueJob(this.pool, name, payload);
    await this.drainJobs();
  }
}

/** Starts a server for the calling test file, and resets its data, clock and fakes before each test. */
export function useTestServer(override?: DependencyOverrides): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(override));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
