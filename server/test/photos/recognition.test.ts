import {describe, expect, it} from 'vitest';
import type {Response} from 'supertest';
import {InferenceSaturatedError} from '../../src/adapters/inference/types.js';
import {RATE_LIMITS} from '../../src/http/rateLimits.js';
import {MAX_CONCURRENT_REQUESTS} from '../../src/ocr/service.js';
import {DAY_MS} from '../../src/utils/time.js';
import {createRecognizedLines} from '../ocr/createRecognizedLines.js';
import {publishNotice} from '../support/actions.js';
import {
  BUDAPEST,
  createImage,
  createJpeg,
  createUser,
  type TestUser,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function requestOcr(user: TestUser, photo?: Buffer): Promise<Response> {
  const content = photo ?? (await createJpeg());
  return server
    .request(user)
    .post('/ocr')
    .field({region: 'DE', ...BUDAPEST})
    .attach('photo', content, 'sign.jpg');
}

describe('POST /ocr', () => {
  it('returns the contacts, title and category on the sign', async () => {
    server.fakes.recognizeText.mockResolvedValue(
      createRecognizedLines([
        'Szakácsot keresünk',
        'Tel.: 06 30 123 4567',
        'allas@example.com',
      ]),
    );

    const {body} = await requestOcr(await createUser(server));

    expect(body).toMatchObject({
      phones: ['+36301234567'],
      emails: ['allas@example.com'],
      suggestedTitle: 'Szakácsot keresünk',
      suggestedCategory: 'kitchen',
    });
  });

  it('names a missing photo', async () => {
    const {body} = await server
      .request(await createUser(server))
      .post('/ocr')
      .field({region: 'HU'})
      .expect(400);

    expect(body.fieldErrors).toEqual({photo: 'required'});
  });

  it('answers 503 with Retry-After when recognition is saturated', async () => {
    server.fakes.recognizeText.mockRejectedValue(new InferenceSaturatedError());

    const {status, body, headers} = await requestOcr(await createUser(server));

    expect([status, body.code, headers['retry-after']]).toEqual([
      503,
      'ocrUnavailable',
      '5',
    ]);
  });

  it('refuses an excess request before it decodes the photo', async () => {
    const user = await createUser(server);
    const pendingRecognitions: (() => void)[] = [];
    server.fakes.recognizeText.mockImplementation(
      () => new Promise(resolve => pendingRecognitions.push(() => resolve([]))),
    );
    const admitted = Array.from({length: MAX_CONCURRENT_REQUESTS}, () =>
      requestOcr(user),
    );
    await expect
      .poll(() => pendingRecognitions.length)
      .toBe(MAX_CONCURRENT_REQUESTS);

    const {body} = await requestOcr(user, Buffer.from('Not a photo'));
    pendingRecognitions.forEach(finish => finish());
    await Promise.all(admitted);

    expect(body.code).toBe('ocrUnavailable');
  });

  it('refuses a user past the hourly limit', async () => {
    const user = await createUser(server);
    await requestOcr(user);
    await server.query('UPDATE rate_limits SET points = $1', [
      RATE_LIMITS.recognitionsPerUser.points - 1,
    ]);

    expect((await requestOcr(user)).status).toBe(200);
    expect((await requestOcr(user)).body).toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: expect.any(Number),
    });
  });
});

describe('moderation after POST /ocr', () => {
  it('reuses the text of the same bytes', async () => {
    const user = await createUser(server);
    await requestOcr(user);

    await publishNotice(server, user);

    expect(server.fakes.recognizeText).toHaveBeenCalledOnce();
  });

  it('reads a photo with other bytes', async () => {
    const user = await createUser(server);
    await requestOcr(user, await createImage(50, 50).jpeg().toBuffer());

    await publishNotice(server, user);

    expect(
      server.fakes.recognizeText.mock.calls.map(([, {priority}]) => priority),
    ).toEqual(['interactive', 'moderation']);
  });

  it('reads the photo again once the cached text has expired', async () => {
    const user = await createUser(server);
    await requestOcr(user);
    server.clock.advance(DAY_MS);

    await publishNotice(server, user);

    expect(server.fakes.recognizeText).toHaveBeenCalledTimes(2);
  });
});
