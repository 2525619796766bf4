import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import {type S3Configuration, StartupError} from '../../configuration.js';
import type {MediaStorage} from './types.js';

// The SDK has no timeout by default, so a silent endpoint would hold requests and jobs forever.
const TIMEOUT_MS = 10_000;

export function createS3Client(configuration: S3Configuration): S3Client {
  return new S3Client({
    region: configuration.S3_REGION,
    endpoint: configuration.S3_ENDPOINT,
    // Servers other than Amazon's seldom have a host name per bucket or its newer checksums.
    forcePathStyle: configuration.S3_ENDPOINT !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    credentials: {
      accessKeyId: configuration.S3_ACCESS_KEY_ID,
      secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
    },
    requestHandler: {connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS},
  });
}

async function assertBucketAccessible(
  client: S3Client,
  bucket: string,
): Promise<void> {
  try {
    await client.send(new HeadBucketCommand({Bucket: bucket}));
  } catch (cause) {
    // The reply to HEAD has no body, so only its status names the cause.
    const reason =
      cause instanceof S3ServiceException
        ? `HTTP ${cause.$metadata.httpStatusCode}`
        : String(cause);
    throw new StartupError(
      `Cannot access S3_BUCKET ${bucket} (${reason}). Check the S3_ settings.`,
      {cause},
    );
  }
}

function ignoreMissingObject(error: unknown): null {
  if (!(error instanceof NoSuchKey)) {
    throw error;
  }
  return null;
}

export async function createS3MediaStorage(
  configuration: S3Configuration,
): Promise<MediaStorage> {
  const client = createS3Client(configuration);
  const bucket = configuration.S3_BUCKET;
  await assertBucketAccessible(client, bucket);
  return {
    async write(key, content) {
      await client.send(
        new PutObjectCommand({
          Bucket: bucket,
          Key: key,
          Body: content,
          ContentType: 'image/jpeg',
        }),
      );
    },
    async read(key) {
      const object = await client
        .send(new GetObjectCommand({Bucket: bucket, Key: key}))
        .catch(ignoreMissingObject);
      return object?.Body
        ? Buffer.from(await object.Body.transformToByteArray())
        : null;
    },
    async delete(key) {
      await client.send(new DeleteObjectCommand({Bucket: bucket, Key: key}));
    },
    async *list(prefix) {
      const pages = paginateListObjectsV2(
        {client},
        {Bucket: bucket, Prefix: prefix},
      );
      for await (const {Contents: objects = []} of pages) {
        for (const {Key: key, LastModified: modifiedAt} of objects) {
          if (key && modifiedAt) {
            yield {key, modifiedAt};
          }
        }
      }
    },
  };
}
