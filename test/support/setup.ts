import {configure} from '@testing-library/react-native';
import {configureReanimatedLogger, setUpTests} from 'react-native-reanimated';

setUpTests();
configureReanimatedLogger({strict: false});
configure({asyncUtilTimeout: 10_000});

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
