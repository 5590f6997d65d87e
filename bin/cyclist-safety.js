#!/usr/bin/env node
import { runCommand } from '../server/commands/index.js';

await runCommand(process.argv.slice(2));
