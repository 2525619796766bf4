import {describe, expect, it} from 'vitest';
import {publishEvent} from '../../src/database/events.js';
import {publishNotice} from '../support/actions.js';
import {BUDAPEST, createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription, type TestSocket} from '../support/testSocket.js';

const server = useTestServer();
const ABNORMAL_CLOSURE = 1006;
const FLOOD_FRAME_COUNT = 1000;

async function countPresences(): Promise<number> {
  return (await server.query('SELECT FROM socket_presences')).length;
}

describe('a client that floods its socket', () => {
  it.each([
    ['subscriptions', (client: TestSocket) => client.sendSubscription()],
    ['pings', (client: TestSocket) => client.socket.ping()],
    ['pongs', (client: TestSocket) => client.socket.pong()],
  ])(
    'with %s is dropped, and another still gets events',
    async (_kind, sendFrame) => {
      const flooder = await openSubscription(server);
      const otherClient = await openSubscription(server);

      for (let count = 0; count < FLOOD_FRAME_COUNT; count += 1) {
        sendFrame(flooder);
      }
      const {id} = await publishNotice(server, await createUser(server));

      expect(await flooder.closed).toBe(ABNORMAL_CLOSURE);
      expect((await otherClient.takeMessage('notice.active')).noticeId).toBe(
        id,
      );
    },
  );
});

describe('a client that stops reading', () => {
  it('is dropped when its backlog grows, and does not delay another', async () => {
    const poster = await createUser(server);
    // Far above the API's limits, so that a few events fill the kernel's buffers.
    const {id} = await createNotice(server, poster, {
      emails: ['a'.repeat(256 * 1024)],
    });
    const {token} = await createUser(server);
    const stalled = await openSubscription(server, {token});
    const otherClient = await openSubscription(server);
    stalled.socket.pause();

    while ((await countPresences()) > 0) {
      await publishEvent(server.pool, {
        type: 'notice.updated',
        noticeId: id,
        posterId: poster.id,
        ...BUDAPEST,
        isBroadcast: true,
      });
      await otherClient.takeMessage('notice.updated');
    }
    stalled.socket.resume();

    expect(await stalled.closed).toBe(ABNORMAL_CLOSURE);
    expect(otherClient.socket.readyState).toBe(otherClient.socket.OPEN);
  });
});
