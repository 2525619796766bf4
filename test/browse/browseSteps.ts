import {act, screen, waitFor} from '@testing-library/react-native';

import type {Notice, ServerMessage} from '@/api/generated/api';

import type {FakeWebSocket} from '../support/FakeWebSocket';
import type {TestApp} from '../support/renderApp';

type Element = ReturnType<typeof screen.getByRole>;

export function serveNotices({server}: TestApp, notices: Notice[]): void {
  const list = {items: notices, nextCursor: null};
  server.onGet('/notices').reply(200, list);
  server.onGet('/notices/batch').reply(200, list);
  for (const notice of notices) {
    server.onGet(`/notices/${notice.id}`).reply(200, notice);
  }
}

export function findCard(title: string): Promise<Element> {
  return screen.findByLabelText(new RegExp(`^${title}, `));
}

/** Completes the handshake of the app's newest socket. */
export async function acceptSocket({
  adapters: {device},
}: TestApp): Promise<FakeWebSocket> {
  await waitFor(() => expect(device.sockets.at(-1)?.readyState).toBe(0));
  const socket = device.sockets.at(-1)!;
  act(() => socket.acceptConnection());
  sendMessage(socket, {type: 'subscribed'});
  return socket;
}

export function sendMessage(
  socket: FakeWebSocket,
  message: ServerMessage,
): void {
  act(() => socket.receiveMessage(message));
}

export function listRequestParams({server}: TestApp, url: string): unknown[] {
  return server.history.get
    .filter(request => request.url === url)
    .map((request): unknown => request.params);
}
