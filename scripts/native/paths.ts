import path from 'node:path';

import {rootDirectory} from '../loadEnvironment';

export const IOS_DIRECTORY = path.join(rootDirectory, 'ios');
export const IOS_APP_DIRECTORY = path.join(IOS_DIRECTORY, 'Vitrina');
export const ANDROID_MAIN_DIRECTORY = path.join(
  rootDirectory,
  'android/app/src/main',
);
export const REACT_NATIVE_CLI_PATH = require.resolve('react-native/cli.js');
