import {once} from 'node:events';
import type {Server} from 'node:http';
import express from 'express';
import {StartupError} from '../src/configuration.js';
import type {CaughtMail} from './smtpCatcher.js';

/** Serves `mails`, newest first, at GET /messages?to=<address> on the loopback interface. */
export async function startMailInbox(
  port: number,
  mails: CaughtMail[],
): Promise<Server> {
  const server = express()
    .get('/messages', ({query: {to}}, response) => {
      response.json(
        mails
          .filter(
            mail => typeof to !== 'string' || mail.to === to.toLowerCase(),
          )
          .reverse(),
      );
    })
    .listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on MAIL_INBOX_PORT ${port}: ${error.message}`,
    );
  });
  return server;
}
