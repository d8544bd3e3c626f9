#!/usr/bin/env node
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

await startServer(readSettings(process.env));
