import type {AxiosInstance} from 'axios';
import MockAdapter from 'axios-mock-adapter';

import {createApiClient} from './createApiClient';
import {isTransientError} from './errors';

interface Fixture {
  client: AxiosInstance;
  server: MockAdapter;
  session: {token: string};
  onInvalidToken: jest.Mock;
}

function createFixture(): Fixture {
  const session = {token: 'first'};
  const onInvalidToken = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://vitrina.example',
    getToken: () => session.token,
    onInvalidToken,
  });
  return {client, server: new MockAdapter(client), session, onInvalidToken};
}

const captureError = (request: Promise<unknown>): Promise<unknown> =>
  request.catch((error: unknown) => error);

test('a request carries the token that was current when it was made', async () => {
  const {client, server, session} = createFixture();
  server.onGet().reply(200);

  const request = client.get('/me');
  session.token = 'second';
  await request;

  expect(server.history.get[0]?.headers?.Authorization).toBe('Bearer first');
});

test('an invalid token ends the session', async () => {
  const {client, server, onInvalidToken} = createFixture();
  server.onGet().reply(401, {code: 'invalidToken'});

  await captureError(client.get('/me'));

  expect(onInvalidToken).toHaveBeenCalledTimes(1);
});

test('a late refusal of an earlier token keeps the new session', async () => {
  const {client, server, session, onInvalidToken} = createFixture();
  server.onGet().reply(401, {code: 'invalidToken'});

  const request = captureError(client.get('/me'));
  session.token = 'second';
  await request;

  expect(onInvalidToken).not.toHaveBeenCalled();
});

test('a 401 from a proxy keeps the session', async () => {
  const {client, server, onInvalidToken} = createFixture();
  server.onGet().reply(401, '<html>Sign in to the Wi-Fi</html>');

  await captureError(client.get('/me'));

  expect(onInvalidToken).not.toHaveBeenCalled();
});

test('a 404 from a proxy is transient', async () => {
  const {client, server} = createFixture();
  server.onGet().reply(404, '<html>No such site</html>');

  expect(isTransientError(await captureError(client.get('/me')))).toBe(true);
});

test('a timeout is a network error', async () => {
  const {client, server} = createFixture();
  server.onGet().timeout();

  await expect(client.get('/me')).rejects.toMatchObject({code: 'network'});
});

test('an unknown error code maps to one that has a translation', async () => {
  const {client, server} = createFixture();
  server.onGet().reply(409, {code: 'codeOfANewerServer'});

  await expect(client.get('/me')).rejects.toMatchObject({
    code: 'internalError',
    status: 409,
  });
});

test('an unknown field error code maps to one that has a translation', async () => {
  const {client, server} = createFixture();
  server.onPatch().reply(400, {
    code: 'validationFailed',
    fieldErrors: {title: 'codeOfANewerServer', body: 'tooLong'},
  });

  await expect(client.patch('/notices/1')).rejects.toMatchObject({
    fieldErrors: {title: 'invalid', body: 'tooLong'},
  });
});
