import {mkdir, opendir, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {MediaStorage} from './types.js';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export async function createDiskMediaStorage(
  directory: string,
): Promise<MediaStorage> {
  await mkdir(directory, {recursive: true});
  return {
    write: (key, content) =>
      writeFile(join(directory, key), content, {flush: true}),
    read: key => readFile(join(directory, key)).catch(ignoreMissingFile),
    delete: key => rm(join(directory, key), {force: true}),
    async *list() {
      for await (const {name} of await opendir(directory)) {
        const stats = await stat(join(directory, name)).catch(
          ignoreMissingFile,
        );
        if (stats?.isFile()) {
          yield {key: name, modifiedAt: stats.mtime};
        }
      }
    },
  };
}
