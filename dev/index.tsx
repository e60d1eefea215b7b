import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';

import {App} from '../src/App';
import {createPreviewServices} from './createPreviewServices';

createPreviewServices().then(services => registerRootComponent(() => <App services={services} />));
