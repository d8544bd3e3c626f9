import { startServer } from '../../startServer.js';

export default (settings) => startServer(settings);
