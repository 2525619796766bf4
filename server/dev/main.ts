import cors from 'cors';
import express from 'express';
import {createApp} from '../src/app.js';
import {exitOnStartupError} from '../src/configuration.js';
import {createDependencies} from '../src/createDependencies.js';
import {serveUntilSignal} from '../src/lifecycle.js';
import {createLogger} from '../src/logger.js';
import {prepareDatabase} from './database.js';
import {loadDevelopmentConfiguration} from './environment.js';
import {createFakePushGateway} from './fakePushGateway.js';
import {startMailInbox} from './mailInbox.js';
import {type CaughtMail, startSmtpCatcher} from './smtpCatcher.js';

async function runDevelopmentServer(): Promise<void> {
  const configuration = loadDevelopmentConfiguration();
  const logger = createLogger(configuration.LOG_LEVEL);
  await prepareDatabase(configuration.DATABASE_URL, logger);

  const mails: CaughtMail[] = [];
  const catcher = await startSmtpCatcher(
    Number(new URL(configuration.SMTP_URL).port),
    mail => {
      mails.push(mail);
      console.log(`Code for ${mail.to}: ${mail.code}`);
    },
  );
  const inbox = await startMailInbox(
    Number(process.env.MAIL_INBOX_PORT),
    mails,
  );

  const realDependencies = await createDependencies(configuration, logger);
  const {pushGateway, clock} = realDependencies;
  const dependencies = {
    ...realDependencies,
    pushGateway: createFakePushGateway(pushGateway, clock, console.log),
  };

  // The browser preview runs on another origin.
  const app = express().use(
    cors({exposedHeaders: ['Retry-After'], maxAge: 600}),
    createApp(dependencies),
  );
  await serveUntilSignal(dependencies, app, configuration, () =>
    console.log(`Server: ${configuration.PUBLIC_URL}`),
  );
  inbox.close();
  await catcher.stop();
}

await runDevelopmentServer().catch(exitOnStartupError);
