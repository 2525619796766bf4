import {describe, expect, it} from 'vitest';
import {requestPublish, requestSignIn} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('a malformed request', () => {
  it.each([
    ['application/json', '{"email":', 'malformedRequest'],
    ['application/json', '[]', 'validationFailed'],
    ['text/plain', 'anna@example.com', 'validationFailed'],
    [
      'application/json',
      JSON.stringify({email: 'a'.repeat(70_000)}),
      'requestTooLarge',
    ],
  ])(
    'with a body of %s gets a coded error (%#)',
    async (type, content, code) => {
      expect(
        (await server.request().post('/auth/code').type(type).send(content))
          .body.code,
      ).toBe(code);
    },
  );

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'with a broken body of %s gets malformedRequest',
    async type => {
      const {body} = await server
        .request(await createUser(server))
        .post('/ocr')
        .set('Content-Type', type)
        .send('--x\r\nbroken');

      expect(body.code).toBe('malformedRequest');
    },
  );

  it.each([
    ['/unknown', 'notFound'],
    ['/notices/%E0', 'malformedRequest'],
    ['/notices/1', 'validationFailed'],
  ])('for %s gets %s', async (path, code) => {
    expect((await server.request().get(path)).body.code).toBe(code);
  });

  it('without Idempotency-Key is told so', async () => {
    const {id} = await createNotice(server);

    const {body} = await server
      .request(await createUser(server))
      .put(`/notices/${id}/vote`)
      .send({value: 'open'});

    expect(body.fieldErrors).toEqual({'Idempotency-Key': 'required'});
  });

  it('with an invalid token gets 401 even where guests are served', async () => {
    const {id} = await createNotice(server);

    expect(
      (await server.request({token: 'unknown'}).get(`/notices/${id}`)).status,
    ).toBe(401);
  });
});

describe('the log', () => {
  it('holds no token, code, address or coordinate of a request', async () => {
    const {body: session} = await requestSignIn(server, 'anna@example.com');
    await server
      .request(session)
      .get('/notices/duplicates?lat=47.123456&lng=19.654321&title=Cook');

    const log = server.logLines
      .map(line => JSON.stringify({...JSON.parse(line), time: 0, pid: 0}))
      .join();

    expect(log).toContain('verifySignInCode');
    for (const secret of [
      session.token,
      server.fakes.getLastCode('anna@example.com'),
      'anna@',
      '47.123456',
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  it('masks the address in an SMTP error', async () => {
    server.fakes.sendMail.mockRejectedValue(
      Object.assign(new Error('550 <anna@example.com> rejected'), {
        rejected: ['anna@example.com'],
      }),
    );

    await server.request().post('/auth/code').send({email: 'anna@example.com'});

    expect(server.logLines.join()).toContain('550 <[address]> rejected');
    expect(server.logLines.join()).not.toContain('anna@');
  });

  it('omits the row that a database error quotes', async () => {
    await server.query(
      'ALTER TABLE notices ADD CONSTRAINT failing_check CHECK (lat <> 47.123456)',
    );

    const {body} = await requestPublish(server, await createUser(server), {
      fields: {lat: 47.123456},
    });

    expect(body).toEqual({
      code: 'internalError',
      message: expect.not.stringContaining('failing_check'),
    });
    expect(server.logLines.join()).toContain('failing_check');
    expect(server.logLines.join()).not.toContain('47.123456');
  });
});
