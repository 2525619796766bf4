import {type ChildProcess, execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import getPort from 'get-port';
import {Client, type QueryResultRow} from 'pg';

import {rootDirectory} from '../../scripts/loadEnvironment';

/** The real server, started through its development entry point on a database of its own. */
export interface TestServer {
  url: string;
  query<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]>;
  /** The code in the newest e-mail to `email`. */
  getMailedCode(email: string): Promise<string>;
  loadSampleData(): Promise<void>;
  clearData(): Promise<void>;
  stop(): Promise<void>;
}

const serverDirectory = path.join(rootDirectory, 'server');

function getDatabaseUrl(databaseName: string): string {
  return new URL(`/${databaseName}`, process.env.DATABASE_URL).href;
}

async function runSql<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function clearTables(databaseName: string): Promise<void> {
  const tables = await runSql<{name: string}>(
    databaseName,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  // Profiles first: their cascade fires triggers that write to other tables.
  const names = ['profiles', ...tables.map(({name}) => name)];
  await runSql(
    databaseName,
    names.map(name => `DELETE FROM ${name}`).join(';'),
  );
}

function spawnServer(env: NodeJS.ProcessEnv): Promise<ChildProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: serverDirectory,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      if (output.includes(`Server: ${env.PUBLIC_URL}`)) {
        resolve(child);
      }
    });
    child.once('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}\n${output}`)),
    );
  });
}

export async function startTestServer(): Promise<TestServer> {
  const databaseName = `vitrina_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'vitrina-media-'));
  const port = await getPort();
  const inboxPort = await getPort();
  const url = `http://localhost:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${await getPort()}`,
    MAIL_INBOX_PORT: String(inboxPort),
    MEDIA_DIRECTORY: mediaDirectory,
  };
  const child = await spawnServer(env);
  const exited = once(child, 'exit');

  return {
    url,
    query: (sql, values) => runSql(databaseName, sql, values),
    async getMailedCode(email) {
      const query = new URLSearchParams({to: email}).toString();
      const response = await fetch(
        `http://127.0.0.1:${inboxPort}/messages?${query}`,
      );
      const [mail] = (await response.json()) as {code: string}[];
      if (mail === undefined) {
        throw new Error(`No mail was sent to ${email}`);
      }
      return mail.code;
    },
    async loadSampleData() {
      await promisify(execFile)('npm', ['run', 'dev:seed'], {
        cwd: rootDirectory,
        env,
      });
    },
    clearData: () => clearTables(databaseName),
    async stop() {
      child.kill();
      await exited;
      await runSql('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
