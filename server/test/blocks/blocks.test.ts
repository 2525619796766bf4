import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {requestComment, requestVote} from '../support/actions.js';
import {createNotice, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function createBlock(): Promise<{blocker: TestUser; blocked: TestUser}> {
  const blocker = await createUser(server);
  const blocked = await createUser(server, {display_name: 'Béla'});
  await server.request(blocker).put(`/blocks/${blocked.id}`).expect(204);
  return {blocker, blocked};
}

describe('a block', () => {
  it('is listed once after being repeated', async () => {
    const {blocker, blocked} = await createBlock();

    await server.request(blocker).put(`/blocks/${blocked.id}`).expect(204);

    expect((await server.request(blocker).get('/blocks')).body.items).toEqual([
      {
        blockedId: blocked.id,
        displayName: 'Béla',
        createdAt: server.clock.now().toISOString(),
      },
    ]);
  });

  it("hides the user's notice and refuses votes on it", async () => {
    const {blocker, blocked} = await createBlock();
    const {id} = await createNotice(server, blocked);

    expect((await server.request(blocker).get(`/notices/${id}`)).status).toBe(
      404,
    );
    expect((await requestVote(server, blocker, id, 'open')).status).toBe(404);
  });

  it("hides the user's comments from the blocker only", async () => {
    const {blocker, blocked} = await createBlock();
    const {id} = await createNotice(server);
    await requestComment(server, blocked, id);

    expect(
      (await server.request(blocker).get(`/notices/${id}/comments`)).body.items,
    ).toEqual([]);
    expect(
      (await server.request().get(`/notices/${id}/comments`)).body.items,
    ).toHaveLength(1);
  });

  it('is one-way', async () => {
    const {blocker, blocked} = await createBlock();
    const {id} = await createNotice(server, blocker);

    expect((await server.request(blocked).get(`/notices/${id}`)).status).toBe(
      200,
    );
  });

  it('ends with an unblock', async () => {
    const {blocker, blocked} = await createBlock();
    const {id} = await createNotice(server, blocked);

    await server.request(blocker).delete(`/blocks/${blocked.id}`).expect(204);

    expect((await server.request(blocker).get(`/notices/${id}`)).status).toBe(
      200,
    );
  });

  it('cannot target the caller', async () => {
    const user = await createUser(server);

    expect(
      (await server.request(user).put(`/blocks/${user.id}`)).body.code,
    ).toBe('ownContent');
  });

  it('cannot target an unknown user', async () => {
    expect(
      (
        await server
          .request(await createUser(server))
          .put(`/blocks/${randomUUID()}`)
      ).status,
    ).toBe(404);
  });
});
