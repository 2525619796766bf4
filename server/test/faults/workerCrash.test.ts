import {describe, expect, it, onTestFinished} from 'vitest';
import {createWorkerQueue} from '../../src/adapters/inference/createWorkerQueue.js';
import {getNotice, publishNotice} from '../support/actions.js';
import {createJpeg, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

/** The first recognition ends its worker thread; later ones run on the replacement. */
function crashNextRecognition(): void {
  const queue = createWorkerQueue({
    workerUrl: new URL('../inference/faultyWorker.ts', import.meta.url),
    maxTaskCount: 1,
    timeoutMs: 60_000,
    niceIncrement: 0,
  });
  onTestFinished(() => queue.close());
  server.fakes.recognizeText
    .mockImplementation(() => queue.runTask('getThreadId', null).then(() => []))
    .mockImplementationOnce(() => queue.runTask('exitThread', null));
}

describe('a crash of the inference worker', () => {
  it('fails one /ocr request with 503, and the retry succeeds', async () => {
    crashNextRecognition();
    const client = server.request(await createUser(server));
    const photo = await createJpeg();
    const requestText = async (): Promise<number> =>
      (
        await client
          .post('/ocr')
          .field({region: 'HU'})
          .attach('photo', photo, 'sign.jpg')
      ).status;

    expect([await requestText(), await requestText()]).toEqual([503, 200]);
  });

  it('keeps a notice Pending until the retry of its check', async () => {
    crashNextRecognition();

    const {id, status} = await publishNotice(server, await createUser(server));
    await server.drainDelayedJobs();

    expect(status).toBe('Pending');
    expect((await getNotice(server, id)).status).toBe('Active');
  });
});
