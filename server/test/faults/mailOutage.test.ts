import {describe, expect, it, onTestFinished} from 'vitest';
import {type CaughtMail, startSmtpCatcher} from '../../dev/smtpCatcher.js';
import {createSmtpMailer} from '../../src/adapters/mail/smtpMailer.js';
import {RATE_LIMITS} from '../../src/http/rateLimits.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const email = 'anna@example.com';

/** Points the mailer at an SMTP server that has stopped, and returns its port. */
async function startMailOutage(): Promise<number> {
  const catcher = await startSmtpCatcher(0, () => undefined);
  await catcher.stop();
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${catcher.port}`,
    'hello@vitrina.example',
  );
  server.fakes.sendMail.mockImplementation(message => mailer.send(message));
  return catcher.port;
}

async function endMailOutage(port: number): Promise<CaughtMail[]> {
  const mails: CaughtMail[] = [];
  const catcher = await startSmtpCatcher(port, mail => mails.push(mail));
  onTestFinished(() => catcher.stop());
  return mails;
}

describe('an SMTP outage', () => {
  it('is answered with mailUnavailable', async () => {
    await startMailOutage();

    const {status, body} = await server
      .request()
      .post('/auth/code')
      .send({email});

    expect([status, body.code]).toEqual([503, 'mailUnavailable']);
  });

  it.each([
    ['/auth/code', RATE_LIMITS.codesPerAddress.points],
    ['/claims/email-code', RATE_LIMITS.claimCodesPerUser.points],
  ])('does not use up the %s requests of the day', async (path, limit) => {
    const client = server.request(await createUser(server));
    const port = await startMailOutage();
    for (let count = 0; count < limit; count += 1) {
      await client.post(path).send({email}).expect(503);
    }
    const mails = await endMailOutage(port);

    await client.post(path).send({email}).expect(200);

    expect(mails).toMatchObject([{to: email}]);
  });
});
