import {randomUUID} from 'node:crypto';
import {CreateBucketCommand, DeleteBucketCommand} from '@aws-sdk/client-s3';
import {describe, expect, it, onTestFinished} from 'vitest';
import {z} from 'zod';
import {
  createS3Client,
  createS3MediaStorage,
} from '../../src/adapters/media/s3MediaStorage.js';
import type {MediaStorage} from '../../src/adapters/media/types.js';
import type {S3Configuration} from '../../src/configuration.js';
import {
  describeMediaStorageContract,
  listFiles,
} from '../media/mediaStorageContract.js';
import {publishNotice} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const ENVIRONMENT = z
  .object({
    S3_ENDPOINT: z.url(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .parse(process.env);

function createConfiguration(): S3Configuration {
  return {...ENVIRONMENT, S3_BUCKET: `vitrina-test-${randomUUID()}`};
}

/** Creates a bucket that is removed when the test ends. */
async function createStorage(
  configuration = createConfiguration(),
): Promise<MediaStorage> {
  const client = createS3Client(configuration);
  const bucket = {Bucket: configuration.S3_BUCKET};
  await client.send(new CreateBucketCommand(bucket));
  const storage = await createS3MediaStorage(configuration);
  onTestFinished(async () => {
    for (const {key} of await listFiles(storage)) {
      await storage.delete(key);
    }
    await client.send(new DeleteBucketCommand(bucket));
  });
  return storage;
}

describeMediaStorageContract(createStorage);

describe('the check at start', () => {
  it('refuses a bucket that does not exist', async () => {
    await expect(createS3MediaStorage(createConfiguration())).rejects.toThrow(
      /S3_BUCKET.*HTTP 404/,
    );
  });

  it('refuses a wrong secret key', async () => {
    const configuration = createConfiguration();
    await createStorage(configuration);

    await expect(
      createS3MediaStorage({...configuration, S3_SECRET_ACCESS_KEY: 'wrong'}),
    ).rejects.toThrow(/S3_BUCKET.*HTTP 403/);
  });
});

describe('a notice', () => {
  const server = useTestServer();

  it('has its photo served from the bucket', async () => {
    server.dependencies.mediaStorage = await createStorage();
    const {id} = await publishNotice(server, await createUser(server));

    const response = await server.request().get(`/media/${id}/photo.jpg`);

    expect([response.status, response.type]).toEqual([200, 'image/jpeg']);
  });

  it('leaves no object after its deletion', async () => {
    server.dependencies.mediaStorage = await createStorage();
    const user = await createUser(server);
    const {id} = await publishNotice(server, user);

    await server.request(user).delete(`/notices/${id}`).expect(204);
    await server.drainJobs();

    expect(await listFiles(server.dependencies.mediaStorage)).toEqual([]);
  });
});
