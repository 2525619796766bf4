import {createTransport} from 'nodemailer';
import type {Mailer} from './types.js';

// The user waits for the reply, so nodemailer's timeouts of several minutes are too long.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({from, ...message});
    },
  };
}
