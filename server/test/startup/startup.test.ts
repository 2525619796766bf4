import {describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/database.js';
import {type CaughtMail, startSmtpCatcher} from '../../dev/smtpCatcher.js';
import {createSmtpMailer} from '../../src/adapters/mail/smtpMailer.js';
import {composeCodeMessage} from '../../src/auth/codeMessages.js';
import {getSettings, readConfiguration} from '../../src/configuration.js';
import {withConnection} from '../../src/database/connection.js';
import {assertDatabaseMigrated} from '../../src/database/migrations.js';
import {createTestDatabase} from '../support/testDatabase.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://vitrina@database.example/vitrina',
  PORT: '3000',
  PUBLIC_URL: 'https://vitrina.example/',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Vitrina <hello@vitrina.example>',
  MEDIA_DIRECTORY: '/var/lib/vitrina',
};

describe('the configuration', () => {
  it.each(Object.keys(ENVIRONMENT))('has no default for %s', name => {
    expect(() => readConfiguration({...ENVIRONMENT, [name]: ''})).toThrow(name);
  });

  it('names every invalid value in one line, without quoting it', () => {
    expect(() =>
      readConfiguration({...ENVIRONMENT, AUTH_SECRET: 'hunter2', PORT: 'http'}),
    ).toThrow(/^(?!.*hunter2).*PORT.*AUTH_SECRET.*$/);
  });

  it('takes an S3 bucket in place of MEDIA_DIRECTORY, and then needs its keys', () => {
    expect(() =>
      readConfiguration({
        ...ENVIRONMENT,
        MEDIA_DIRECTORY: '',
        S3_BUCKET: 'photos',
      }),
    ).toThrow(
      'Invalid configuration: S3_ACCESS_KEY_ID is not set; S3_SECRET_ACCESS_KEY is not set',
    );
  });

  it('derives the link base and the contact address', () => {
    expect(getSettings(readConfiguration(ENVIRONMENT))).toMatchObject({
      publicUrl: 'https://vitrina.example',
      contactEmail: 'hello@vitrina.example',
    });
  });
});

describe('the database check', () => {
  it.each([
    'DROP TABLE migrations',
    "DELETE FROM migrations WHERE name = '0001_core'",
  ])('asks for a migration after %s', async statement => {
    const databaseUrl = await createTestDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    await assertDatabaseMigrated(databaseUrl);

    await withConnection(databaseUrl, client => client.query(statement));

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(
      'npm run migrate',
    );
  });

  it('names the cause and the setting when it cannot connect', async () => {
    const databaseUrl = await createTestDatabase();
    await dropDatabase(databaseUrl);

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(
      /does not exist.*DATABASE_URL/,
    );
  });
});

describe('the SMTP mailer', () => {
  it('delivers an accented message intact', async () => {
    const mails: CaughtMail[] = [];
    const catcher = await startSmtpCatcher(0, mail => mails.push(mail));
    onTestFinished(() => catcher.stop());
    const message = composeCodeMessage(
      'anna@example.com',
      'signIn',
      'hu',
      '012345',
    );

    await createSmtpMailer(
      `smtp://127.0.0.1:${catcher.port}`,
      ENVIRONMENT.MAIL_FROM,
    ).send(message);

    expect(mails).toEqual([{...message, code: '012345'}]);
  });
});
