import Bugsnag, {type Event} from '@bugsnag/react-native';
import Config from 'react-native-config';

import type {CrashReporter} from '@/adapters/types';

const PERSONAL_DATA_PATTERNS = [
  /\b[a-z]+:\/\/\S+/gi, // URLs, which hold coordinates, searches and tokens
  /\S+@\S+/g, // e-mail addresses
  /[\w-]{24,}/g, // tokens and ids
  /\d[\d .,()/-]{4,}\d/g, // phone numbers, coordinates and codes
];

function redactErrorMessages(event: Event): void {
  for (const error of event.errors) {
    for (const pattern of PERSONAL_DATA_PATTERNS) {
      error.errorMessage = error.errorMessage.replace(pattern, '[redacted]');
    }
  }
}

/**
 * MainApplication.kt and CrashReporting.swift start the native client under the
 * same condition, with breadcrumbs, sessions and the device id turned off; those
 * options cannot be set from JavaScript. It delivers reports in the background.
 */
export function createNativeCrashReporter(): CrashReporter {
  if (!Config.BUGSNAG_API_KEY) {
    return {reportError: () => {}};
  }
  Bugsnag.start({onError: redactErrorMessages, logger: null});
  return {reportError: error => Bugsnag.notify(error)};
}
