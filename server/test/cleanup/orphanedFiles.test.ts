import {randomUUID} from 'node:crypto';
import {utimes, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {beforeEach, describe, expect, it} from 'vitest';
import {addMilliseconds, HOUR_MS} from '../../src/utils/time.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const DATABASE_AGE_HOURS = 1000;

function getPastTime(ageHours: number): Date {
  return addMilliseconds(server.clock.now(), -ageHours * HOUR_MS);
}

function createKey(prefix = 'ff'): string {
  return `${prefix}${randomUUID().slice(2)}.jpg`;
}

async function createFile(
  ageHours: number,
  key = createKey(),
): Promise<string> {
  const path = join(server.mediaDirectory, key);
  await writeFile(path, 'photo');
  await utimes(path, getPastTime(ageHours), getPastTime(ageHours));
  return key;
}

function cleanLastShard(): Promise<void> {
  return server.runJob('deleteOrphanedFiles', {shardIndex: 0xff});
}

beforeEach(async () => {
  await server.query('UPDATE migrations SET run_on = $1::timestamptz', [
    getPastTime(DATABASE_AGE_HOURS),
  ]);
});

describe('the cleanup of orphaned files', () => {
  it('deletes those older than a day, from the first shard to the last', async () => {
    for (const prefix of ['00', '0a', '7f', 'ff']) {
      await createFile(25, createKey(prefix));
    }

    await server.runJob('deleteOrphanedFiles', {});

    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('keeps a file during the grace period', async () => {
    const key = await createFile(23);

    await cleanLastShard();

    expect(await server.listMediaFiles()).toEqual([key]);
  });

  it('keeps the photos of notices and claims', async () => {
    const keys = await Promise.all([25, 25, 25].map(age => createFile(age)));
    const [photoKey, thumbKey, proofKey] = keys;
    await createFile(25);
    const notice = await createNotice(server, undefined, {
      photo_key: photoKey,
      thumb_key: thumbKey,
    });
    await server.query(
      `INSERT INTO claims (notice_id, claimant_id, business_name, role, proof_type, proof_value)
       VALUES ($1, $2, 'Café Duna', 'Owner', 'photo', $3)`,
      [notice.id, (await createUser(server)).id, proofKey],
    );

    await cleanLastShard();

    expect((await server.listMediaFiles()).sort()).toEqual(keys.sort());
  });

  it('keeps a file that the server did not name', async () => {
    const key = await createFile(25, 'ffmpeg.jpg');

    await cleanLastShard();

    expect(await server.listMediaFiles()).toEqual([key]);
  });

  it('keeps a file that is older than the database', async () => {
    const key = await createFile(DATABASE_AGE_HOURS + 1);

    await cleanLastShard();

    expect(await server.listMediaFiles()).toEqual([key]);
  });
});
