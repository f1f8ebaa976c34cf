import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatformServices } from './src/platform/nativePlatformServices';

function Root() {
  return createElement(App, { platformServices: nativePlatformServices });
}

AppRegistry.registerComponent(appName, () => Root);
