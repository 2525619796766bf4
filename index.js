// Hermes has no `crypto` or `Intl.PluralRules`; both must exist before the app loads.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {AppRegistry} from 'react-native';

import {createNativeAdapters} from '@/adapters/native/createNativeAdapters';

import App from './App';
import {name as appName} from './app.json';

const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
