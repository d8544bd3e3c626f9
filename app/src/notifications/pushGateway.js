import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalPushGateway } from './localPushGateway.js';
import { tabs } from './tabs';

/** One for the whole process: the background task shares it with the open app. */
export const pushGateway = createLocalPushGateway({ storage: AsyncStorage, tabs });
