import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import type {Notice} from '../../src/notices/schemas.js';
import {HOUR_MS} from '../../src/utils/time.js';
import {
  getNotice,
  getStatusCode,
  publishNotice,
  requestPublish,
} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('GET /notices/{id}', () => {
  it.each(['Active', 'Filled', 'Expired'])(
    'shows a guest a notice that is %s',
    async status => {
      const {id} = await createNotice(server, undefined, {status});

      expect((await getNotice(server, id)).status).toBe(status);
    },
  );

  it.each([
    {status: 'Pending'},
    {status: 'Hidden', status_before_hidden: 'Active'},
    {status: 'Rejected', rejection_reason: 'reportUpheld'},
  ])('shows a $status notice to its poster only', async columns => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster, columns);

    const responses = await Promise.all(
      [poster, await createUser(server), undefined].map(viewer =>
        server.request(viewer).get(`/notices/${id}`),
      ),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 404, 404]);
  });

  it.each(['suspended_at', 'deleted_at'])(
    'hides the notice of a poster with %s',
    async column => {
      const {id} = await createNotice(
        server,
        await createUser(server, {[column]: new Date()}),
      );

      expect((await server.request().get(`/notices/${id}`)).status).toBe(404);
    },
  );
});

describe('GET /notices/batch', () => {
  it('returns the visible notices in the order of ids', async () => {
    const filled = await createNotice(server, undefined, {status: 'Filled'});
    const pending = await createNotice(server, undefined, {status: 'Pending'});
    const active = await createNotice(server);

    const {body} = await server
      .request()
      .get('/notices/batch')
      .query({ids: [active.id, pending.id, randomUUID(), filled.id]});

    expect(body.items).toMatchObject([active, filled]);
  });
});

describe('GET /me/notices', () => {
  it("pages through the caller's notices without a gap or repeat when their times are equal", async () => {
    const user = await createUser(server);
    const created = await Promise.all(
      Array.from({length: 25}, () => createNotice(server, user)),
    );
    await createNotice(server);

    const {body: first} = await server.request(user).get('/me/notices');
    const {body: second} = await server
      .request(user)
      .get('/me/notices')
      .query({cursor: first.nextCursor});

    const listedIds = [...first.items, ...second.items].map(
      ({id}: Notice) => id,
    );
    expect(listedIds.sort()).toEqual(created.map(({id}) => id).sort());
    expect(second.nextCursor).toBeNull();
  });

  it('names a malformed cursor', async () => {
    const {body} = await server
      .request(await createUser(server))
      .get('/me/notices?cursor=9e99_x');

    expect(body.fieldErrors).toEqual({cursor: 'invalid'});
  });
});

describe('the photo of a notice', () => {
  it('is public, also to other origins, once the notice is Active', async () => {
    const {thumbUrl} = await publishNotice(server, await createUser(server));

    const {headers} = await fetch(thumbUrl ?? '', {method: 'HEAD'});

    expect([
      headers.get('content-type'),
      headers.get('cross-origin-resource-policy'),
    ]).toEqual(['image/jpeg', 'cross-origin']);
  });

  it("needs the poster's signed link while the notice is Pending", async () => {
    const {body} = await requestPublish(server, await createUser(server));

    expect(await getStatusCode(body.photoUrl)).toBe(200);
    expect(
      await getStatusCode(`${server.url}/media/${body.id}/photo.jpg`),
    ).toBe(404);
  });

  it('is still served to its suspended poster', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster);
    await server.query('UPDATE profiles SET suspended_at = now()');

    const {body} = await server.request(poster).get(`/notices/${id}`);

    expect(await getStatusCode(body.thumbUrl)).toBe(200);
  });

  it("is not served by another notice's signature", async () => {
    const {body: own} = await requestPublish(server, await createUser(server));
    const {body: other} = await requestPublish(
      server,
      await createUser(server),
    );

    expect(
      await getStatusCode(String(own.photoUrl).replace(own.id, other.id)),
    ).toBe(404);
  });

  it('is not served by an expired link', async () => {
    const {body} = await requestPublish(server, await createUser(server));
    server.clock.advance(2 * HOUR_MS);

    expect(await getStatusCode(body.photoUrl)).toBe(404);
  });

  it('stops being public when the notice is Hidden', async () => {
    const {photoUrl} = await publishNotice(server, await createUser(server));

    await server.query(
      "UPDATE notices SET status = 'Hidden', status_before_hidden = 'Active'",
    );

    expect(await getStatusCode(photoUrl)).toBe(404);
  });
});
