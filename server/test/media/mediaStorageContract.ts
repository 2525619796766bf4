import {randomBytes} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import type {MediaFile, MediaStorage} from '../../src/adapters/media/types.js';
import {HOUR_MS} from '../../src/utils/time.js';

const CONTENT = Buffer.from('photo');

export async function listFiles(
  storage: MediaStorage,
  prefix = '',
): Promise<MediaFile[]> {
  const files: MediaFile[] = [];
  for await (const file of storage.list(prefix)) {
    files.push(file);
  }
  return files;
}

/** The tests that every MediaStorage passes. `createStorage` returns an empty one. */
export function describeMediaStorageContract(
  createStorage: () => Promise<MediaStorage>,
): void {
  describe('the MediaStorage contract', () => {
    let storage: MediaStorage;
    beforeEach(async () => {
      storage = await createStorage();
    });

    it('reads the bytes that were written', async () => {
      const content = randomBytes(3 * 1024 * 1024);

      await storage.write('a.jpg', content);

      expect((await storage.read('a.jpg'))?.equals(content)).toBe(true);
    });

    it('reads a missing key as null', async () => {
      expect(await storage.read('missing.jpg')).toBeNull();
    });

    it('deletes the given key only', async () => {
      await storage.write('a.jpg', CONTENT);
      await storage.write('b.jpg', CONTENT);

      await storage.delete('a.jpg');

      expect(await listFiles(storage)).toMatchObject([{key: 'b.jpg'}]);
    });

    it('deletes a missing key without an error', async () => {
      await expect(storage.delete('missing.jpg')).resolves.toBeUndefined();
    });

    it('lists only the keys with the prefix', async () => {
      await storage.write('ab.jpg', CONTENT);
      await storage.write('ba.jpg', CONTENT);

      expect(await listFiles(storage, 'a')).toMatchObject([{key: 'ab.jpg'}]);
    });

    it('lists the time of the write', async () => {
      await storage.write('a.jpg', CONTENT);

      const [file] = await listFiles(storage);

      expect(Math.abs(Number(file?.modifiedAt) - Date.now())).toBeLessThan(
        HOUR_MS,
      );
    });

    it('lists more files than one page holds', async () => {
      const keys = Array.from({length: 1100}, (_, index) => `${index}.jpg`);
      for (let index = 0; index < keys.length; index += 50) {
        await Promise.all(
          keys.slice(index, index + 50).map(key => storage.write(key, CONTENT)),
        );
      }

      const files = await listFiles(storage);

      expect(files.map(({key}) => key).sort()).toEqual(keys.sort());
    });
  });
}
