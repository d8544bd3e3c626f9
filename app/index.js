import { registerRootComponent } from 'expo';
import App from './App.js';
import './src/notifications/backgroundTask';
import { prepareOfflineStart } from './src/services/offlineStart';

registerRootComponent(App);
prepareOfflineStart();
