import {Platform} from 'react-native';
import Config from 'react-native-config';

import {readAppConfig} from './config';

jest.mock('react-native-config', () => ({}));

const developmentFlags = globalThis as unknown as {__DEV__: boolean};

beforeEach(() => {
  developmentFlags.__DEV__ = true;
  Config.API_URL = 'https://jobs.example.com';
  Config.DEBUG_API_URL_ANDROID = 'http://10.0.2.2:3000';
  Config.DEBUG_API_URL_IOS = 'http://localhost:3000';
});

it("uses the platform's own address for the host in a debug build", () => {
  expect(readAppConfig().apiUrl).toBe(
    Platform.select({
      android: 'http://10.0.2.2:3000',
      ios: 'http://localhost:3000',
    }),
  );
});

it('uses API_URL, without a trailing slash, in a release build', () => {
  developmentFlags.__DEV__ = false;
  Config.API_URL = 'https://jobs.example.com/';

  expect(readAppConfig().apiUrl).toBe('https://jobs.example.com');
});

it('names the setting that is empty', () => {
  developmentFlags.__DEV__ = false;
  Config.API_URL = '';

  expect(readAppConfig).toThrow('API_URL is empty');
});
