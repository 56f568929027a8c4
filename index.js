import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { services } from './src/services/native/services';

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
