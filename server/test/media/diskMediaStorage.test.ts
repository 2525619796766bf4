import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, it, onTestFinished} from 'vitest';
import {createDiskMediaStorage} from '../../src/adapters/media/diskMediaStorage.js';
import {describeMediaStorageContract} from './mediaStorageContract.js';

async function createUnusedPath(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'vitrina-media-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  return join(directory, 'media');
}

describeMediaStorageContract(async () =>
  createDiskMediaStorage(await createUnusedPath()),
);

it('names the setting when the directory cannot be created', async () => {
  const path = await createUnusedPath();
  await writeFile(path, '');

  await expect(createDiskMediaStorage(path)).rejects.toThrow('MEDIA_DIRECTORY');
});
