#!/usr/bin/env node
import { runCommand } from './commands/runCommand.js';

await runCommand(process.argv.slice(2), process.env);
