// Runs before anything is installed, so it may import only Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENV, ROOT, runOrExit } from './run.js';

// These can run inside another npm command, whose settings they would inherit.
const INSTALL =
  'npm install --global=false --dry-run=false --include=dev --no-audit --no-fund --loglevel=error';

/** Each step is run again when its `output` is missing or one of its `inputs` has changed. */
const STEPS = {
  packages: {
    title: "Installing the server's packages",
    inputs: ['package-lock.json'],
    output: 'node_modules',
    // The `prepare` script is this very build.
    command: `${INSTALL} --ignore-scripts`,
  },
  appPackages: {
    title: "Installing the app's packages",
    inputs: ['mobile/package-lock.json'],
    output: 'mobile/node_modules',
    cwd: 'mobile',
    command: INSTALL,
  },
  places: {
    title: 'Building the table of places',
    inputs: ['scripts/buildPlaces.js', 'scripts/places', 'packages/shared/src/places', 'package-lock.json'],
    output: 'server/generated/places.json',
    command: 'node scripts/buildPlaces.js',
  },
  pages: {
    title: 'Building the public pages',
    inputs: ['web/src', 'web/vite.config.js', 'packages/shared/src', 'package-lock.json'],
    output: 'web/dist/live/index.html',
    cwd: 'web',
    command: 'npx vite build --logLevel warn',
    env: { NODE_ENV: 'production' },
  },
  app: {
    title: 'Building the app for browsers',
    inputs: [
      'mobile/index.js',
      'mobile/src',
      'mobile/public',
      'mobile/package-lock.json',
      'packages/shared/src',
    ],
    output: 'mobile/dist/index.html',
    cwd: 'mobile',
    command: 'npx expo export --platform web',
    env: EXPO_ENV,
  },
};

function filesUnder(input) {
  const start = path.join(ROOT, input);
  if (statSync(start).isFile()) return [input];
  return readdirSync(start)
    .sort()
    .flatMap((name) => (name.endsWith('.test.js') ? [] : filesUnder(path.join(input, name))));
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder))
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

/** Brings the named steps up to date, or all of them. Progress goes to standard error. */
export function build(names = Object.keys(STEPS)) {
  const stamps = path.join(ROOT, '.cache/built');
  mkdirSync(stamps, { recursive: true });
  for (const [index, name] of names.entries()) {
    const { title, inputs, output, command, ...options } = STEPS[name];
    const stamp = path.join(stamps, name);
    const exists = existsSync(path.join(ROOT, output)) && existsSync(stamp);
    if (exists && readFileSync(stamp, 'utf8') === fingerprint(inputs)) continue;
    console.error(`[${index + 1}/${names.length}] ${title}`);
    runOrExit(`(${command}) 1>&2`, options);
    writeFileSync(stamp, fingerprint(inputs));
  }
}
