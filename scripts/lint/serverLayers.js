// The one direction of the server's imports. Each part may import those after it, and core.
import { oneWay } from './oneWay.js';

const LAYERS = [
  'cli.js',
  'demo',
  'operator',
  'startServer.js',
  'buildServer.js',
  'allowances.js',
  'settings.js',
  'areas',
  'platform',
];

export const serverZones = oneWay('server', LAYERS);

export const productNames = {
  selector: 'Identifier[name=/^(room|user|session)(s|Ids?)?$/]',
  message: 'The platform knows nothing of rooms or users. It may speak of a caller or an owner.',
};
