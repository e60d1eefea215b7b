import '@services/native/polyfills';

import {createNativeServices} from '@services/native/createNativeServices';
import {hide as hideSplash, preventAutoHideAsync} from 'expo-splash-screen';
import {AppRegistry} from 'react-native';

import {name as componentName} from './app.json';
import {App} from './src/App';

preventAutoHideAsync();

// This also registers notifee's background handler, which Android runs without rendering a component.
const services = createNativeServices();

function Root() {
  return <App services={services} onReady={hideSplash} />;
}

AppRegistry.registerComponent(componentName, () => Root);
