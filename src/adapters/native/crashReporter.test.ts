import Bugsnag, {type Event} from '@bugsnag/react-native';
import Config from 'react-native-config';

import {createNativeCrashReporter} from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
}));
jest.mock('react-native-config', () => ({}));

function getReportedMessage(errorMessage: string): string | undefined {
  createNativeCrashReporter();
  const {onError} = jest.mocked(Bugsnag.start).mock.lastCall?.[0] as {
    onError: (event: Event) => void;
  };
  const event = {errors: [{errorMessage}]} as Event;
  onError(event);
  return event.errors[0]?.errorMessage;
}

beforeEach(() => {
  jest.clearAllMocks();
  Config.BUGSNAG_API_KEY = 'test-key';
});

it('does not use Bugsnag without a key', () => {
  Config.BUGSNAG_API_KEY = '';

  createNativeCrashReporter().reportError(new Error('Render failed'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('reports an error with a key', () => {
  const error = new Error('Render failed');

  createNativeCrashReporter().reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it.each([
  ['a URL', 'https://jobs.example.com/notices?lat=47.5&q=barista'],
  ['an e-mail address', 'anna@example.com'],
  ['a phone number', '06 30 123 4567'],
  ['coordinates', '47.5009, 19.0593'],
  ['a sign-in code', '123456'],
  ['a token', 'Zm9vYmFy_Zm9vYmFy-Zm9vYmFyZm9v'],
])('removes %s from a message', (_description, value) => {
  expect(getReportedMessage(`Invalid value ${value} here`)).toBe(
    'Invalid value [redacted] here',
  );
});

it('keeps a message without personal data', () => {
  expect(getReportedMessage('Request failed with status code 500')).toBe(
    'Request failed with status code 500',
  );
});
