// The production entry. The two polyfills come first: Hermes has no crypto.getRandomValues or Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {createNativeAdapters} from '~native/createNativeAdapters';
import {name as appName} from './app.json';
import App from './src/App';

const adapters = createNativeAdapters();

const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
