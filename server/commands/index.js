import dotenv from 'dotenv';
import { loadConfig } from '../config/index.js';
import { OperatorError } from '../lib/errors.js';

// Each command loads only its own code. Words in capitals stand for arguments.
const COMMANDS = [
  {
    usage: 'serve',
    purpose: 'Serve the API, the app and the public pages',
    run: async (config) => (await import('./serve.js')).serve(config),
  },
  {
    usage: 'roads import FILE.osm.pbf',
    purpose: 'Add an OpenStreetMap extract to the road data',
    run: async (config, extract) => (await import('./importRoads.js')).importRoads(config, extract),
  },
];

const HELP = [
  'Usage: cyclist-safety COMMAND',
  '',
  ...COMMANDS.map(({ usage, purpose }) => `  ${usage.padEnd(28)}${purpose}`),
  '',
  'Settings come from the environment or a .env file: see docs/operating.md.',
].join('\n');

const isArgument = (word) => /^[A-Z]/.test(word);

function argumentsFor({ usage }, typed) {
  const words = usage.split(' ');
  const fits =
    words.length === typed.length && words.every((word, i) => isArgument(word) || word === typed[i]);
  return fits ? typed.filter((_, i) => isArgument(words[i])) : null;
}

export async function runCommand(typed) {
  if (typed.includes('--help') || typed[0] === 'help') return console.log(HELP);
  try {
    const command = COMMANDS.find((each) => argumentsFor(each, typed));
    if (!command) throw new OperatorError(HELP);
    dotenv.config({ quiet: true });
    await command.run(loadConfig(process.env), ...argumentsFor(command, typed));
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
