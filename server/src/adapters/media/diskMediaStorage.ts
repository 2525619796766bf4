import {
  access,
  constants,
  mkdir,
  opendir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {StartupError} from '../../configuration.js';
import type {MediaStorage} from './types.js';

// With the default of 32, reading a directory of millions takes too many round trips to the thread pool.
const DIRECTORY_BUFFER_SIZE = 1024;

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

async function prepareDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, {recursive: true});
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new StartupError(
      `Cannot write to MEDIA_DIRECTORY (${String(cause)}).`,
      {cause},
    );
  }
}

export async function createDiskMediaStorage(
  directory: string,
): Promise<MediaStorage> {
  await prepareDirectory(directory);
  return {
    write: (key, content) =>
      writeFile(join(directory, key), content, {flush: true}),
    read: key => readFile(join(directory, key)).catch(ignoreMissingFile),
    delete: key => rm(join(directory, key), {force: true}),
    async *list(prefix) {
      const entries = await opendir(directory, {
        bufferSize: DIRECTORY_BUFFER_SIZE,
      });
      for await (const {name} of entries) {
        const stats = name.startsWith(prefix)
          ? await stat(join(directory, name)).catch(ignoreMissingFile)
          : null;
        if (stats?.isFile()) {
          yield {key: name, modifiedAt: stats.mtime};
        }
      }
    },
  };
}
