import {vi} from 'vitest';
import {findCode} from '../../dev/smtpCatcher.js';
import type {
  PhotoClassifier,
  TextRecognizer,
} from '../../src/adapters/inference/types.js';
import type {Mailer, MailMessage} from '../../src/adapters/mail/types.js';
import type {PushGateway} from '../../src/adapters/push/types.js';
import type {Clock} from '../../src/dependencies.js';
import {addMilliseconds} from '../../src/utils/time.js';

/** A Wednesday. */
const START_TIME = '2027-01-13T12:00:00Z';

export class TestClock implements Clock {
  private instant = new Date(START_TIME);

  now(): Date {
    return this.instant;
  }

  set(time: string): void {
    this.instant = new Date(time);
  }

  advance(milliseconds: number): void {
    this.instant = addMilliseconds(this.instant, milliseconds);
  }
}

/** Mocks of the adapters. By default mail and pushes succeed, and a photo is harmless and has no text. */
export class Fakes {
  readonly sendMail = vi.fn<Mailer['send']>(() => Promise.resolve());
  readonly sendPush = vi.fn<PushGateway['send']>(() => Promise.resolve(true));
  readonly registerPushToken = vi.fn<PushGateway['register']>(() =>
    Promise.resolve(),
  );
  readonly recognizeText = vi.fn<TextRecognizer['recognizeText']>(() =>
    Promise.resolve([]),
  );
  readonly classifyPhoto = vi.fn<PhotoClassifier['classifyPhoto']>(() =>
    Promise.resolve(0),
  );

  getLastMail(to: string): MailMessage {
    const [mail] =
      this.sendMail.mock.calls.findLast(([message]) => message.to === to) ?? [];
    if (!mail) {
      throw new Error(`No mail was sent to ${to}`);
    }
    return mail;
  }

  getLastCode(to: string): string {
    return findCode(this.getLastMail(to).text) ?? '';
  }
}
