import pino, {type DestinationStream, type Logger} from 'pino';

/** SMTP errors quote the recipient. */
export function maskEmailAddresses(text: string): string {
  return text.replace(/[\w.+'-]{1,64}@[\w.-]+\.[a-z]{2,}/gi, '[address]');
}

// An allow list, because the other properties of pg and nodemailer errors hold row values and addresses.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {message: maskEmailAddresses(String(error))};
  }
  return {
    code: 'code' in error ? error.code : undefined,
    message: maskEmailAddresses(error.message),
    stack: maskEmailAddresses(error.stack ?? ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{error}`. Log no URL, header or body: they hold tokens, codes, addresses and coordinates. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({sync: false}),
): Logger {
  return pino({level, serializers: {error: serializeError}}, destination);
}
