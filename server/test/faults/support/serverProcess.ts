import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import supertest from 'supertest';
import {beforeEach, expect, onTestFinished} from 'vitest';
import {type TestServer, useTestServer} from '../../support/testServer.js';
import type {ProcessMessage, ProcessOptions} from './processEntry.js';

/** A server in a child process. Unlike a TestServer, it runs its jobs by itself. */
export class ServerProcess {
  url = '';
  checkCount = 0;
  private log = '';
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown[]>;

  constructor(options: ProcessOptions) {
    this.child = fork(
      new URL('./processEntry.ts', import.meta.url),
      [JSON.stringify(options)],
      {
        execArgv: ['--import', 'tsx'],
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      },
    );
    this.child.stdout?.on('data', (chunk: Buffer) => {
      this.log += chunk.toString();
    });
    this.exit = once(this.child, 'exit');
    this.child.on('message', (message: ProcessMessage) => {
      if (message === 'checkStarted') {
        this.checkCount += 1;
      } else {
        this.url = `http://127.0.0.1:${message.port}`;
      }
    });
  }

  request(user?: {token: string}): supertest.Agent {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, {type: 'bearer'}) : agent;
  }

  async waitForStart(): Promise<void> {
    await Promise.race([once(this.child, 'message'), this.exit]);
    if (!this.url) {
      throw new Error('The server process exited before it listened');
    }
  }

  async waitForCheck(): Promise<void> {
    await expect.poll(() => this.checkCount).toBeGreaterThan(0);
  }

  async waitForLog(text: string): Promise<void> {
    await expect.poll(() => this.log).toContain(text);
  }

  /** Lets the photo checks that are paused now finish. */
  resumeChecks(): void {
    this.child.send('resume');
  }

  /** Resolves to the exit code, which is null when the signal killed the process. */
  async stop(signal: NodeJS.Signals): Promise<unknown> {
    this.child.kill(signal);
    const [exitCode] = await this.exit;
    return exitCode;
  }
}

/** A TestServer on the system clock, as the child processes are. It provides their database and the test data. */
export function useSharedServer(): TestServer {
  const server = useTestServer();
  beforeEach(() => server.clock.set(new Date().toISOString()));
  return server;
}

/** Starts a process on the database and media directory of `server`, and kills it when the test ends. */
export async function startProcess(
  server: TestServer,
  options?: Partial<ProcessOptions>,
): Promise<ServerProcess> {
  const serverProcess = new ServerProcess({
    databaseUrl: server.databaseUrl,
    mediaDirectory: server.mediaDirectory,
    settings: server.dependencies.settings,
    isCheckPaused: false,
    ...options,
  });
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  await serverProcess.waitForStart();
  return serverProcess;
}

/** Waits until no job is queued or running. */
export async function waitForJobs(server: TestServer): Promise<void> {
  await expect
    .poll(() =>
      server.query(
        // A scheduled job has one attempt and can start at any time, so a fault may have failed one.
        'SELECT task_identifier, locked_by, last_error FROM graphile_worker.jobs WHERE max_attempts > 1',
      ),
    )
    .toEqual([]);
}
