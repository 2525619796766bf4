import {Platform} from 'react-native';
import Config from 'react-native-config';

import type {AppConfig} from '@/adapters/types';

import packageJson from '../../../package.json';

export function readAppConfig(): AppConfig {
  const settingName = __DEV__
    ? `DEBUG_API_URL_${Platform.OS.toUpperCase()}`
    : 'API_URL';
  const apiUrl = Config[settingName]?.trim().replace(/\/+$/, '');
  if (!apiUrl) {
    throw new Error(`${settingName} is empty; set it in app.env and rebuild`);
  }
  return {apiUrl, appVersion: packageJson.version};
}
