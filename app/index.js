import { registerRootComponent } from 'expo';
import App from './App.js';
import { prepareOfflineStart } from './src/services/offlineStart';
import './src/store/backgroundTask';

registerRootComponent(App);
prepareOfflineStart();
