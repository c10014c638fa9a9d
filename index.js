// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
