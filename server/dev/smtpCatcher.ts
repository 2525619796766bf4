import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {MailMessage} from '../src/adapters/mail/types.js';
import {StartupError} from '../src/configuration.js';

export interface CaughtMail extends MailMessage {
  code: string | null;
}

interface SmtpCatcher {
  port: number;
  stop(): Promise<void>;
}

export function findCode(text: string): string | null {
  return /\b\d{6}\b/.exec(text)?.[0] ?? null;
}

/** An SMTP server on the loopback interface that delivers nothing. */
export async function startSmtpCatcher(
  port: number,
  onMail: (mail: CaughtMail) => void,
): Promise<SmtpCatcher> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      buffer(stream)
        .then(content => PostalMime.parse(content))
        .then(({subject = '', text = ''}) => {
          for (const {address} of envelope.rcptTo) {
            onMail({to: address, subject, text, code: findCode(text)});
          }
          callback();
        }, callback);
    },
  });
  await new Promise<void>((resolve, reject) => {
    server.on('error', error =>
      reject(
        new StartupError(
          `Cannot listen on port ${port} of SMTP_URL: ${error.message}`,
        ),
      ),
    );
    server.listen(port, '127.0.0.1', resolve);
  });
  return {
    port: (server.server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
