// The one direction of the app's imports. In each list, a folder may import those after it.
import { oneWay } from './oneWay.js';

const LAYERS = ['components', 'store', 'notifications', 'services', 'config', 'utils'];
/** `ui` is a branch of its own: it knows nothing of the store, nor the store of it. */
const UI_LAYERS = ['components', 'ui', 'utils'];
const COMPONENT_AREAS = [
  'navigation',
  'auth',
  'outbox',
  'home',
  'my',
  'rooms',
  'today',
  'calendar',
  'resources',
  'progress',
  'todos',
  'routines',
  'history',
  'suggestions',
  'nudges',
  'reminders',
  'notifications',
  'photos',
  'safety',
  'shared',
];

export const appZones = [
  ...oneWay('app/src', LAYERS, UI_LAYERS),
  ...oneWay('app/src/components', COMPONENT_AREAS),
];
