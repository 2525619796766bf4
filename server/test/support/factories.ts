import {randomUUID} from 'node:crypto';
import sharp, {type Sharp} from 'sharp';
import {openSession} from '../../src/auth/service.js';
import {queryRow} from '../../src/database/queries.js';
import type {Position} from '../../src/utils/geometry.js';
import {addMilliseconds, DAY_MS} from '../../src/utils/time.js';
import type {TestServer} from './testServer.js';

/** Column values by their SQL names. */
type Columns = Record<string, unknown>;

export interface TestUser {
  id: string;
  email: string;
  token: string;
}

export const BUDAPEST: Position = {lat: 47.4979, lng: 19.0402};
export const WARSAW: Position = {lat: 52.2297, lng: 21.0122};

export function moveNorth({lat, lng}: Position, distanceKm: number): Position {
  return {lat: lat + distanceKm / 111.195, lng};
}

export function createImage(width = 64, height = 48): Sharp {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

export function createJpeg(): Promise<Buffer> {
  return createImage().jpeg().toBuffer();
}

function insertRow<Row extends {id: string}>(
  server: TestServer,
  table: string,
  columns: Columns,
): Promise<Row> {
  const names = Object.keys(columns);
  const placeholders = names.map((_name, index) => `$${index + 1}`);
  return queryRow(
    server.pool,
    `INSERT INTO ${table} (${names.join()}) VALUES (${placeholders.join()}) RETURNING *`,
    Object.values(columns),
  );
}

/** Inserts a user who has just signed in by code. */
export async function createUser(
  server: TestServer,
  columns: Columns = {},
): Promise<TestUser> {
  const {id, email} = await insertRow<{id: string; email: string}>(
    server,
    'profiles',
    {
      email: `${randomUUID()}@example.com`,
      display_name: 'Test user',
      created_at: server.clock.now(),
      ...columns,
    },
  );
  return {
    id,
    email,
    token: await openSession(server.dependencies, server.pool, id, 'code'),
  };
}

export function createUsers(
  server: TestServer,
  count: number,
): Promise<TestUser[]> {
  return Promise.all(Array.from({length: count}, () => createUser(server)));
}

/** Inserts an Active notice in Budapest, with no photo and no XP event. Without `poster`, it creates one. */
export async function createNotice(
  server: TestServer,
  poster?: {id: string},
  columns: Columns = {},
): Promise<{id: string}> {
  const now = server.clock.now();
  const {id} = await insertRow(server, 'notices', {
    poster_id: (poster ?? (await createUser(server))).id,
    title: 'Waiter wanted',
    category: 'hospitality',
    ...BUDAPEST,
    currency: 'HUF',
    status: 'Active',
    last_confirmed_at: now,
    expires_at: addMilliseconds(now, 30 * DAY_MS),
    created_at: now,
    ...columns,
  });
  return {id};
}
