import { registerRootComponent } from 'expo';
import App from './App.js';
import './src/notifications/backgroundTask';

registerRootComponent(App);
