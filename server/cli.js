#!/usr/bin/env node
import { runCommand } from './operator/commands/runCommand.js';

await runCommand(process.argv.slice(2), process.env);
