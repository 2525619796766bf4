export interface ReleaseSettings {
  platform: string;
  /** API_URL in app.env. */
  apiUrl: string;
  hasStreetArchive: boolean;
  environment: Record<string, string | undefined>;
}

const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

/** The reasons why a release build with these settings must not be made. */
export function findReleaseErrors({
  platform,
  apiUrl,
  hasStreetArchive,
  environment,
}: ReleaseSettings): string[] {
  const errors: string[] = [];
  const apiHost = /^https:\/\/([^/:\s]+)(?::\d+)?\/?$/.exec(apiUrl)?.[1];

  if (!hasStreetArchive) {
    errors.push(
      `STREET_TILES_PATH "${
        environment.STREET_TILES_PATH ?? ''
      }" is not a file; see docs/map-data.md`,
    );
  }
  if (apiHost === undefined) {
    errors.push(`API_URL "${apiUrl}" in app.env is not an https origin`);
  } else if (platform === 'ios' && environment.LINK_HOST !== apiHost) {
    errors.push(`LINK_HOST must be "${apiHost}", the host of API_URL`);
  }
  if (platform === 'android') {
    errors.push(
      ...ANDROID_SIGNING_VARIABLES.filter(name => !environment[name]).map(
        name => `The environment variable ${name} is not set`,
      ),
    );
  }
  return errors;
}
