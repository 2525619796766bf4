import {rename, rm, writeFile} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';
import {getNotice, publishNotice, requestPublish} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

/** Puts a file in place of the media directory, because permissions do not stop root. */
async function runDuringMediaOutage<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const {mediaDirectory} = server;
  await rename(mediaDirectory, `${mediaDirectory}-moved`);
  await writeFile(mediaDirectory, '');
  try {
    return await work();
  } finally {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}-moved`, mediaDirectory);
  }
}

describe('an unusable media directory', () => {
  it('refuses an upload with 503, and the retry stores one notice', async () => {
    const user = await createUser(server);

    const attempt = await runDuringMediaOutage(() =>
      requestPublish(server, user, {key: 'sign'}),
    );
    const {id} = await publishNotice(server, user, {key: 'sign'});

    expect(attempt.status).toBe(503);
    expect(await server.query('SELECT id, status FROM notices')).toEqual([
      {id, status: 'Active'},
    ]);
  });

  it('answers a request for a photo with 503', async () => {
    const {id} = await publishNotice(server, await createUser(server));

    const {status} = await runDuringMediaOutage(() =>
      server.request().get(`/media/${id}/photo.jpg`),
    );

    expect(status).toBe(503);
  });

  it('keeps a notice Pending until its photo can be read', async () => {
    const user = await createUser(server);
    const {body} = await requestPublish(server, user);

    await runDuringMediaOutage(() => server.drainJobs());
    const {status} = await getNotice(server, body.id, user);
    await server.drainDelayedJobs();

    expect(status).toBe('Pending');
    expect((await getNotice(server, body.id)).status).toBe('Active');
  });

  it('delays the deletion of a photo', async () => {
    const user = await createUser(server);
    const {id} = await publishNotice(server, user);

    await runDuringMediaOutage(async () => {
      await server.request(user).delete(`/notices/${id}`).expect(204);
      await expect(server.drainJobs()).rejects.toThrow('ENOTDIR');
    });
    await server.drainDelayedJobs();

    expect(await server.listMediaFiles()).toEqual([]);
  });
});
